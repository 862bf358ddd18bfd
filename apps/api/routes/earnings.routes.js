import express from 'express';
import * as earnings from '../controllers/earnings.controller.js';

const router = express.Router();

router.get('/', earnings.list);
router.get('/statement', earnings.getStatement);

export default router;
