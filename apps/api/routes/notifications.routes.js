import express from 'express';
import * as notifications from '../controllers/notifications.controller.js';

const router = express.Router();

router.get('/', notifications.list);
router.get('/unread', notifications.unread);
router.post('/read', notifications.read);
router.get('/switches', notifications.switches);
router.patch('/switches', notifications.updateSwitches);

export default router;
