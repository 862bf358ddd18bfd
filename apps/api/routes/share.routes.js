import express from 'express';
import * as share from '../controllers/share.controller.js';

const router = express.Router();

router.get('/events/:id', share.handleGetEventPage);
router.get('/golfers/:id', share.handleGetGolferPage);

export default router;
