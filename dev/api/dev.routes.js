import express from 'express';
import { z } from 'zod';
import { DAY, MINUTE } from '@teeward/rules/time';
import sweep from '../../apps/api/jobs/sweep.js';
import { parse, parseId } from '../../apps/api/lib/parse.js';
import errorHandler from '../../apps/api/middleware/errorHandler.js';
import sendOwedRefunds from '../../apps/api/services/payments/payments.sendOwedRefunds.service.js';
import setFlags from '../../apps/api/services/people/profile.setFlags.service.js';
import { ADMIN_LOGIN, LOGINS } from '../logins.js';
import { CITIES } from '../seed/cities.js';
import { isSeeded } from '../seed/seedOnce.js';
import { loopbackOnly } from './loopback.js';

const MAX_ADVANCE_MINUTES = (3650 * DAY) / MINUTE;

const oneOf = (name, values) => z.enum(values, { error: `${name} is one of ${values.join(', ')}.` }).optional();
const flag = (name) => z.boolean({ error: `${name} is true or false.` }).optional();

const mailSchema = z.object({
  to: z.string({ error: 'to is one e-mail address.' }).trim().toLowerCase().optional(),
});
const gatewaySchema = z.object({
  confirm: oneOf('confirm', ['succeed', 'fail', 'pending', 'hang', 'lose_reply']),
  refund: oneOf('refund', ['succeed', 'fail', 'lose_reply']),
  message: z.string({ error: 'message is the text of a failed payment.' }).min(1).optional(),
});
const clockSchema = z.object({
  advanceMinutes: z.number({ error: `advanceMinutes is a number from 0 to ${MAX_ADVANCE_MINUTES}.` })
    .min(0).max(MAX_ADVANCE_MINUTES),
});
const flagsSchema = z.object({ isInstructor: flag('isInstructor'), isShop: flag('isShop') });

export default function devRoutes(ctx, { inbox, store }) {
  const { clock, gateway } = ctx;
  const clockReply = () => ({
    success: true, now: clock.now(), offsetMinutes: clock.offsetMs() / MINUTE,
  });
  const router = express.Router();
  router.use(loopbackOnly, express.json());

  router.get('/mail', async (req, res) => {
    res.json({ success: true, mails: await inbox.list(parse(mailSchema, req.query).to) });
  });

  router.get('/gateway', async (_req, res) => {
    const [behaviour, intents] = await Promise.all([gateway.behaviour(), gateway.intents()]);
    res.json({ success: true, behaviour, intents });
  });

  router.post('/gateway', async (req, res) => {
    await gateway.behave(parse(gatewaySchema, req.body));
    res.json({ success: true, behaviour: await gateway.behaviour() });
  });

  router.get('/clock', (_req, res) => res.json(clockReply()));

  router.post('/clock', async (req, res) => {
    await clock.advance(Math.round(parse(clockSchema, req.body).advanceMinutes * MINUTE));
    await sweep(ctx);
    await sendOwedRefunds(ctx);
    res.json(clockReply());
  });

  router.post('/users/:id/flags', async (req, res) => {
    const user = await setFlags(ctx, parseId(req.params.id, 'golfer'), parse(flagsSchema, req.body));
    res.json({ success: true, user });
  });

  router.get('/logins', async (_req, res) => {
    const seeded = await isSeeded(store);
    res.json({
      success: true,
      logins: seeded ? LOGINS : [],
      admin: seeded ? ADMIN_LOGIN : null,
      cities: seeded ? Object.values(CITIES) : [],
    });
  });

  return router.use(errorHandler);
}
