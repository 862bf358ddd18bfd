import express from 'express';
import * as blocks from '../controllers/blocks.controller.js';

const router = express.Router();

router.get('/', blocks.handleList);
router.post('/', blocks.handleCreate);
router.delete('/:blockedId', blocks.handleDelete);

export default router;
