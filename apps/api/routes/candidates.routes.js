import express from 'express';
import * as candidates from '../controllers/candidates.controller.js';

const router = express.Router();

router.get('/', candidates.handleList);

export default router;
