import { z } from 'zod';
import { choice, id, text } from '../fields.js';

export const REPORT_TARGETS = {
  user: 'golfer', listing: 'listing', event: 'event', message: 'message',
};

export const reportSchema = z.object({
  id: id.optional(),
  targetType: choice(REPORT_TARGETS, 'You can report a golfer, a listing, an event or a message.'),
  targetId: id,
  reason: text('A reason', { max: 1000, multiline: true }),
});

export const blockSchema = z.object({ blockedId: id });
