import { describe, expect, it } from 'vitest';
import { profileInput } from '../../support/profiles.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

describe('the profile', () => {
  it('should open the rest of the API once saved, with the home snapped to 0.01°', async () => {
    const account = await api.account();
    await account.get('/notifications').expect(403);
    const input = profileInput({
      displayName: '  Zoe\u0308   R.\u0000 ', handicap: -2.4, homeLat: 33.49417, homeLng: -111.92605,
    });
    const { body } = await account.put('/profile', input).expect(200);
    expect(body.user).toMatchObject({
      displayName: 'Zoë R.', handicap: -2.4, homeLat: 33.49, homeLng: -111.93, availability: input.availability,
    });
    await account.get('/notifications').expect(200);
  });

  it('should change only what a patch names, and never a verified flag', async () => {
    const golfer = await api.golfer({ ownGenderOnly: true });
    const { user } = (await golfer.get('/profile')).body;
    const { body } = await golfer.patch('/profile', { handicap: null, isShop: true }).expect(200);
    expect(body.user).toEqual({ ...user, handicap: null });
  });

  it.each([
    ['birthYear', new Date().getFullYear() - 17],
    ['acceptedTerms', false],
    ['handicap', 54.1],
    ['handicap', -10.1],
    ['handicap', 12.34],
    ['vibeTags', []],
    ['vibeTags', ['relaxed', 'competitive', 'music-on', 'walking', 'cart', 'learning']],
    ['radiusKm', 101],
    ['availability', [[true]]],
    ['photoUrl', 'https://elsewhere.example/me.jpg'],
  ])('should refuse %s %j beside its field', async (field, value) => {
    const account = await api.account();
    const { body } = await account.put('/profile', profileInput({ [field]: value })).expect(400);
    expect(Object.keys(body.fields)).toEqual([field]);
    expect(body.message).not.toMatch(/expected|invalid/i);
  });

  it("should take the golfer's own upload and refuse another's", async () => {
    const [golfer, other] = await api.golfers(2);
    await golfer.patch('/profile', { photoUrl: await other.photo() }).expect(400);
    await golfer.patch('/profile', { photoUrl: await golfer.photo() }).expect(200);
  });
});
