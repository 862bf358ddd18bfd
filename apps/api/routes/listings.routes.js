import express from 'express';
import * as listings from '../controllers/listings.controller.js';

const router = express.Router();

router.get('/', listings.list);
router.post('/', listings.create);
router.get('/mine', listings.listOwn);
router.get('/:id', listings.get);
router.patch('/:id', listings.update);
router.delete('/:id', listings.remove);

export default router;
