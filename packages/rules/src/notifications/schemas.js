import { z } from 'zod';
import { flag, id } from '../fields.js';
import { NOTIFICATION_KINDS } from './kinds.js';

export const markReadSchema = z.object({ upToId: id });

export const switchesSchema = z.object(
  Object.fromEntries(Object.keys(NOTIFICATION_KINDS).map((kind) => [kind, flag.optional()])),
);
