import express from 'express';
import * as account from '../controllers/account.controller.js';

const router = express.Router();

router.delete('/', account.handleDelete);

export default router;
