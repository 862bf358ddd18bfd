import express from 'express';
import * as reports from '../controllers/reports.controller.js';

const router = express.Router();

router.post('/', reports.handleCreate);

export default router;
