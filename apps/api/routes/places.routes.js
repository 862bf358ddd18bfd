import express from 'express';
import * as places from '../controllers/places.controller.js';

const router = express.Router();

router.get('/', places.handleList);

export default router;
