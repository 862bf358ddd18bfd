import express from 'express';
import * as blocks from '../controllers/blocks.controller.js';

const router = express.Router();

router.get('/', blocks.getBlocks);
router.post('/', blocks.blockUser);
router.delete('/:blockedId', blocks.unblockUser);

export default router;
