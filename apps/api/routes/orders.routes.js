import express from 'express';
import * as orders from '../controllers/orders.controller.js';

const router = express.Router();

router.get('/', orders.handleList);
router.post('/', orders.handleCreate);
router.get('/to-ship', orders.handleListToShip);
router.get('/counts', orders.handleGetCounts);
router.get('/:id', orders.handleGet);
router.patch('/:id', orders.handleChangeAddress);
router.post('/:id/ship', orders.handleShip);
router.post('/:id/receive', orders.handleReceive);
router.post('/:id/cancel', orders.handleCancel);
router.post('/:id/refund', orders.handleRefund);
router.post('/:id/dispute', orders.handleOpenDispute);
router.post('/:id/dispute-reply', orders.handleReplyToDispute);
router.post('/:id/withdraw-dispute', orders.handleWithdrawDispute);

export default router;
