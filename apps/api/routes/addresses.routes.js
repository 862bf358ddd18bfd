import express from 'express';
import * as addresses from '../controllers/addresses.controller.js';

const router = express.Router();

router.get('/', addresses.list);
router.post('/', addresses.create);
router.patch('/:id', addresses.update);
router.delete('/:id', addresses.remove);

export default router;
