import express from 'express';
import * as profile from '../controllers/profile.controller.js';
import { onboarded } from '../middleware/auth.middleware.js';

const router = express.Router();

router.get('/', profile.get);
router.put('/', profile.save);
router.patch('/', onboarded, profile.update);
router.put('/payout-account', onboarded, profile.setPayoutAccount);
router.put('/password', profile.changePassword);

export default router;
