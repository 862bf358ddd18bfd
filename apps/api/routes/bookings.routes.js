import express from 'express';
import * as bookings from '../controllers/bookings.controller.js';

const router = express.Router();

router.get('/', bookings.handleList);
router.post('/', bookings.handleCreate);
router.get('/:id', bookings.handleGet);
router.post('/:id/cancel', bookings.handleCancel);

export default router;
