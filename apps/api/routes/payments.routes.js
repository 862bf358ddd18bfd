import express from 'express';
import * as payments from '../controllers/payments.controller.js';

const router = express.Router();

router.get('/:id', payments.handleGet);
router.post('/:id/confirm', payments.handleConfirm);

export default router;
