import express from 'express';
import * as swipes from '../controllers/swipes.controller.js';

const router = express.Router();

router.post('/', swipes.create);

export default router;
