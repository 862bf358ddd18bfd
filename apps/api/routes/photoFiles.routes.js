import express from 'express';
import * as photos from '../controllers/photos.controller.js';

const router = express.Router();

router.get('/:file', photos.file);

export default router;
