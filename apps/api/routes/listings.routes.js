import express from 'express';
import * as listings from '../controllers/listings.controller.js';

const router = express.Router();

router.get('/', listings.handleList);
router.post('/', listings.handleCreate);
router.get('/mine', listings.handleListOwn);
router.get('/:id', listings.handleGet);
router.patch('/:id', listings.handleUpdate);
router.delete('/:id', listings.handleRemove);

export default router;
