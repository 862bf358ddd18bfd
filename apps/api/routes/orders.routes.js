import express from 'express';
import * as orders from '../controllers/orders.controller.js';

const router = express.Router();

router.get('/', orders.list);
router.post('/', orders.create);
router.get('/to-ship', orders.listToShip);
router.get('/counts', orders.getCounts);
router.get('/:id', orders.get);
router.patch('/:id', orders.changeAddress);
router.post('/:id/ship', orders.ship);
router.post('/:id/receive', orders.receive);
router.post('/:id/cancel', orders.cancel);
router.post('/:id/refund', orders.refund);
router.post('/:id/dispute', orders.dispute);
router.post('/:id/dispute-reply', orders.reply);
router.post('/:id/withdraw-dispute', orders.withdraw);

export default router;
