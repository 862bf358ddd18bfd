import express from 'express';
import * as addresses from '../controllers/addresses.controller.js';

const router = express.Router();

router.get('/', addresses.handleList);
router.post('/', addresses.handleCreate);
router.patch('/:id', addresses.handleUpdate);
router.delete('/:id', addresses.handleDelete);

export default router;
