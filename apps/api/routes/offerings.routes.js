import express from 'express';
import * as offerings from '../controllers/offerings.controller.js';

const router = express.Router();

router.get('/', offerings.handleList);
router.post('/', offerings.handleCreate);
router.get('/mine', offerings.handleListOwn);
router.get('/:id', offerings.handleGet);
router.patch('/:id', offerings.handleUpdate);
router.post('/:id/sessions', offerings.handleCreateSession);
router.patch('/:id/sessions/:sessionId', offerings.handleUpdateSession);
router.post('/:id/sessions/:sessionId/cancel', offerings.handleCancelSession);
router.get('/:id/sessions/:sessionId/bookings', offerings.handleListSessionBookings);

export default router;
