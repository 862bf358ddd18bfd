import { z } from 'zod';
import { id } from './fields.js';

export const photoUploadSchema = z.object({ id: id.optional() });
