import express from 'express';
import * as earnings from '../controllers/earnings.controller.js';

const router = express.Router();

router.get('/', earnings.handleList);
router.get('/statement', earnings.handleGetStatement);

export default router;
