import express from 'express';
import * as payments from '../controllers/payments.controller.js';

const router = express.Router();

router.get('/:id', payments.get);
router.post('/:id/confirm', payments.confirm);

export default router;
