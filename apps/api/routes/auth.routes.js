import express from 'express';
import * as auth from '../controllers/auth.controller.js';

const router = express.Router();

router.get('/about', auth.about);
router.post('/sign-up', auth.signUp);
router.post('/verify', auth.verify);
router.post('/forgot-password', auth.forgotPassword);
router.post('/reset-password', auth.resetPassword);
router.post('/sign-in', auth.signIn);
router.post('/refresh', auth.refresh);
router.post('/sign-out', auth.signOut);

export default router;
