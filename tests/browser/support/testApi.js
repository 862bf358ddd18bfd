import { rm } from 'node:fs/promises';
import { connectGolfers, createGolfer, createSignedInAccount } from '../../../apps/api/tests/support/golfers.js';
import createHttpClient from '../../../apps/api/tests/support/httpClient.js';
import { plainPicture, postPhoto } from '../../../apps/api/tests/support/pictures.js';
import startDevApi from '../../../dev/api/devApi.js';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../../dev/databases.js';

/** Starts a dev API on its own database, with helpers that set up and inspect server state. */
export default async function startTestApi({ seed }) {
  const databaseUrl = scratchDatabaseUrl('browser');
  await createDatabase(databaseUrl, { templateUrl: process.env.TEMPLATE_DATABASE_URL });
  const devApi = await startDevApi({
    databaseUrl, seed, port: 0, rateLimitFactor: 1000, logLevel: 'error',
  });
  const anonymous = createHttpClient(devApi.url);

  return {
    url: devApi.url,
    ctx: devApi.ctx,
    anonymous,
    /** Creates a signed-in account that has not completed onboarding. */
    createAccount: () => createSignedInAccount(devApi),
    /** `overrides` are profile fields, plus `payout`, `isInstructor`, `isShop` and `shopName`. */
    createGolfer: (overrides) => createGolfer(devApi, overrides),
    /** Resolves to the pair's conversation id. */
    connectGolfers: (first, second) => connectGolfers(devApi, first, second),
    /** Signs in with an entry of `dev/logins.js`; requires `seed`. */
    signIn: async ({ email, password }) => {
      const { body } = await anonymous.post('/auth/sign-in', { email, password }).expect(200);
      const { user, accessToken, refreshToken } = body;
      return {
        ...user, accessToken, refreshToken, ...createHttpClient(devApi.url, accessToken),
      };
    },
    /** Uploads a solid-colour photo and resolves to its URL. */
    uploadPhoto: async (golfer) => {
      const bytes = await plainPicture(800, 800).jpeg().toBuffer();
      return (await postPhoto(devApi, golfer, bytes)).body.photo.url;
    },
    /** Resolves to the delivered mails, newest first. Delivery is asynchronous: use expect.poll. */
    getMails: async (to) => (await anonymous.get('/dev/mail', { to })).body.mails,
    getGatewayIntents: async () => (await anonymous.get('/dev/gateway')).body.intents,
    setGatewayBehaviour: (behaviour) => anonymous.post('/dev/gateway', behaviour).expect(200),
    advanceClock: (advanceMinutes) => anonymous.post('/dev/clock', { advanceMinutes }).expect(200),
    stop: async () => {
      await devApi.stop();
      await dropDatabase(databaseUrl);
      await rm(devApi.ctx.config.photoDir, { recursive: true, force: true });
    },
  };
}
