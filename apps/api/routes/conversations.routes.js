import express from 'express';
import * as conversations from '../controllers/conversations.controller.js';

const router = express.Router();

router.get('/', conversations.list);
router.post('/', conversations.open);
router.get('/unread', conversations.unread);
router.get('/card', conversations.card);
router.get('/:id', conversations.get);
router.get('/:id/messages', conversations.messages);
router.post('/:id/read', conversations.read);

export default router;
