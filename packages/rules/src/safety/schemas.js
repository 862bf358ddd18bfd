import { z } from 'zod';
import { choice, id, text } from '../fields.js';
import { REPORT_TARGETS } from './labels.js';
import { REPORT_REASON_LENGTH } from './limits.js';

export const reportSchema = z.object({
  id: id.optional(),
  targetType: choice(REPORT_TARGETS, 'You can report a golfer, a listing, an event or a message.'),
  targetId: id,
  reason: text('A reason', { ...REPORT_REASON_LENGTH, multiline: true }),
});

export const reportFormSchema = reportSchema.pick({ reason: true });

export const blockSchema = z.object({ blockedId: id });
