import express from 'express';
import { PHOTO_UPLOADS_PER_MINUTE } from '@teeward/rules/photos';
import * as photos from '../controllers/photos.controller.js';
import photoUpload from '../middleware/photoUpload.middleware.js';
import perMinute from '../middleware/rateLimit.middleware.js';

const router = express.Router();

router.post('/', perMinute(PHOTO_UPLOADS_PER_MINUTE), photoUpload, photos.handleUpload);

export default router;
