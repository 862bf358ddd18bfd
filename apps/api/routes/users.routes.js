import express from 'express';
import * as users from '../controllers/users.controller.js';

const router = express.Router();

router.get('/:id', users.get);

export default router;
