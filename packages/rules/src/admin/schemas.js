import { z } from 'zod';
import {
  choice, id, optional, pageQuery, text,
} from '../fields.js';
import { ADMIN_NOTE_LENGTH, ADMIN_SEARCH_LENGTH } from './limits.js';

export const REPORT_STATES = { open: 'Open', resolved: 'Resolved' };
export const APPLICATION_STATES = { pending: 'Waiting', approved: 'Approved', rejected: 'Not approved' };

const NOTE_OPTIONS = { ...ADMIN_NOTE_LENGTH, multiline: true };

export const requiredNoteSchema = z.object({ note: text('A reason', NOTE_OPTIONS) });
export const optionalNoteSchema = z.object({ note: optional(text('The note', NOTE_OPTIONS)) });

export const searchQuery = pageQuery.extend({
  q: optional(text('The search', ADMIN_SEARCH_LENGTH)),
  userId: optional(id),
});
export const reportsQuery = pageQuery.extend({
  state: choice(REPORT_STATES, 'Choose open or resolved reports.').default('open'),
});
export const applicationsQuery = pageQuery.extend({
  state: choice(APPLICATION_STATES, 'Choose which applications to see.').default('pending'),
});
