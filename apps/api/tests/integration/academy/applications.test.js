import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import decideApplication from '../../../services/academy/applications.decide.service.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const INSTRUCTOR_INPUT = { role: 'instructor', details: 'Teaching professional since 2015.' };
const SHOP_INPUT = { role: 'shop', shopName: 'Pin High Golf', details: 'Trading since 2011.' };

const submitApplication = async (input) => {
  const golfer = await api.golfer();
  const { body: { application } } = await golfer.post('/applications', input).expect(201);
  return { golfer, decide: (decision) => decideApplication(api.ctx, application.id, decision) };
};

describe('applying', () => {
  it('should list only the applicant\'s own application', async () => {
    await submitApplication(SHOP_INPUT);
    const { golfer } = await submitApplication(INSTRUCTOR_INPUT);
    expect((await golfer.get('/applications')).body.applications).toMatchObject([{ ...INSTRUCTOR_INPUT, state: 'pending' }]);
  });

  it("should require a shop's name", async () => {
    const golfer = await api.golfer();
    const { body } = await golfer.post('/applications', { ...SHOP_INPUT, shopName: ' ' });
    expect(body.fields).toEqual({ shopName: "The shop's name is required." });
  });

  it('should accept one of two concurrent applications', async () => {
    const golfer = await api.golfer();
    const responses = await Promise.all([1, 2].map(() => golfer.post('/applications', INSTRUCTOR_INPUT)));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('should return the first application for a repeated client id', async () => {
    const input = { ...INSTRUCTOR_INPUT, id: randomUUID() };
    const { golfer } = await submitApplication(input);
    expect((await golfer.post('/applications', input)).body.application.id).toBe(input.id);
  });

  it('should refuse a golfer who is already verified', async () => {
    const golfer = await api.golfer({ isInstructor: true });
    expect((await golfer.post('/applications', INSTRUCTOR_INPUT)).body.code).toBe('wrong_state');
  });
});

describe("the admin's decision", () => {
  it.each([
    ['approved', INSTRUCTOR_INPUT, { isInstructor: true, isShop: false }],
    ['approved', SHOP_INPUT, { isInstructor: false, isShop: true, shopName: 'Pin High Golf' }],
    ['rejected', INSTRUCTOR_INPUT, { isInstructor: false, isShop: false }],
  ])('should set the flags when %s for %j', async (state, input, expected) => {
    const { golfer, decide } = await submitApplication(input);
    await decide({ state });
    expect((await golfer.get('/profile')).body.user).toMatchObject(expected);
  });

  it('should mail the note to the applicant', async () => {
    const { golfer, decide } = await submitApplication(INSTRUCTOR_INPUT);
    await decide({ state: 'rejected', note: 'Please add your member number.' });
    expect((await api.mailsTo(golfer.email))[0].text).toContain('Please add your member number.');
  });

  it('should be made only once', async () => {
    const { decide } = await submitApplication(INSTRUCTOR_INPUT);
    await decide({ state: 'rejected' });
    await expect(decide({ state: 'approved' })).rejects.toMatchObject({ code: 'wrong_state' });
  });

  it('should allow a new application after a rejection', async () => {
    const { golfer, decide } = await submitApplication(INSTRUCTOR_INPUT);
    await decide({ state: 'rejected' });
    await golfer.post('/applications', INSTRUCTOR_INPUT).expect(201);
    expect((await golfer.get('/applications')).body.applications).toMatchObject([{ state: 'pending' }]);
  });
});
