import express from 'express';
import * as applications from '../controllers/applications.controller.js';

const router = express.Router();

router.get('/', applications.handleList);
router.post('/', applications.handleCreate);

export default router;
