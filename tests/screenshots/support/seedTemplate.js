import { rm } from 'node:fs/promises';
import startDevApi from '../../../dev/api/devApi.js';

/** Seeds the template database once, so that each worker copies it instead of seeding its own. */
export default async function seedTemplate() {
  const devApi = await startDevApi({ databaseUrl: process.env.TEMPLATE_DATABASE_URL, port: 0, logLevel: 'error' });
  await devApi.stop();
  const { photoDir } = devApi.ctx.config;
  process.env.TEMPLATE_PHOTO_DIRECTORY = photoDir;
  return () => rm(photoDir, { recursive: true });
}
