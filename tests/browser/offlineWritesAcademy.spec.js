import { createLesson } from '../../apps/api/tests/support/academy.js';
import { toFactoryApi } from './support/academy.js';
import { selectCity } from './support/account.js';
import {
  confirmOnBadSignal, expectDisabledOffline, expectSuccessOnRetry, getToastRetry, openPath,
  submitOnBadSignal,
} from './support/badSignal.js';
import { test } from './support/fixtures.js';
import { pickDateOrTime, SATURDAY } from './support/hosting.js';
import { getButton, getTextbox } from './support/locators.js';

test("should disable a student's writes offline and retry them after a 5xx", async ({ api, openApp }) => {
  const { offeringPath } = await createLesson(toFactoryApi(api), { priceMinor: 0 });
  const page = await openApp({ golfer: await api.createGolfer(), path: '/apply/instructor' });

  await getTextbox(page, 'Your teaching background').fill('Ten years of coaching juniors at Saguaro Links.');
  await submitOnBadSignal(page, 'POST /applications', 'Send application');
  await page.getByText("We're reviewing your application").waitFor();

  await openPath(page, offeringPath);
  await page.getByRole('radio', { name: '1 spot left' }).click();
  await submitOnBadSignal(page, 'POST /bookings', 'Book');

  await expectDisabledOffline(page, getButton(page, 'Cancel booking'));
  await getButton(page, 'Cancel booking').click();
  const confirmButton = getButton(page.getByRole('dialog'), 'Cancel booking');
  await expectSuccessOnRetry(page, 'POST /bookings/:id/cancel', () => confirmButton.click(), getToastRetry(page));
});

test("should disable an instructor's writes offline and retry them after a 5xx", async ({ api, openApp }) => {
  const page = await openApp({ golfer: await api.createGolfer({ isInstructor: true }), path: '/studio' });

  await getButton(page, 'New offering').click();
  await getTextbox(page, 'Title').fill('Bunker morning');
  await getTextbox(page, 'Price per golfer').fill('0');
  await getTextbox(page, 'Course or venue').fill('Saguaro Links');
  await getButton(page, /^Location:/).click();
  await selectCity(page, 'scottsdale', 'Scottsdale, Arizona, United States');
  await submitOnBadSignal(page, 'POST /offerings', 'Save offering');
  await getButton(page, 'Edit offering').click();
  await getTextbox(page, 'Title').fill('Wedge hour');
  await submitOnBadSignal(page, 'PATCH /offerings/:id', 'Save offering');

  await getButton(page, 'Add a time').click();
  await pickDateOrTime(page, 'Date', SATURDAY);
  await pickDateOrTime(page, 'Start time', '09:30');
  await submitOnBadSignal(page, 'POST /offerings/:id/sessions', 'Save time');
  await getButton(page, /0 of 1 booked/).click();
  await getButton(page, 'Edit time').click();
  await getTextbox(page, 'Seats').fill('6');
  await submitOnBadSignal(page, 'PATCH /offerings/:id/sessions/:sessionId', 'Save time');
  await getButton(page, 'Cancel time').click();
  await confirmOnBadSignal(page, 'POST /offerings/:id/sessions/:sessionId/cancel', 'Cancel time');
});
