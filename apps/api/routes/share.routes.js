import express from 'express';
import * as share from '../controllers/share.controller.js';

const router = express.Router();

router.get('/events/:id', share.showEventPage);
router.get('/golfers/:id', share.showGolferPage);

export default router;
