import express from 'express';
import * as connections from '../controllers/connections.controller.js';

const router = express.Router();

router.get('/', connections.list);

export default router;
