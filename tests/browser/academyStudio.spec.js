import decideApplication from '../../apps/api/services/academy/applications.decide.service.js';
import { createInstructor, createPaidLesson, fetchBooking } from '../../apps/api/tests/support/academy.js';
import { toFactoryApi } from './support/academy.js';
import { expect, test } from './support/fixtures.js';
import { clickButton, getVisibleText } from './support/locators.js';

const pickValue = async (page, label, value) => {
  await page.getByRole('button', { name: `${label}:` }).click();
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.locator('input').fill(value);
  await clickButton(sheet, 'Done');
};

test("should publish an offering with a time on the venue's clock", async ({ api, openApp }) => {
  const instructor = await createInstructor(toFactoryApi(api));
  const page = await openApp({ golfer: instructor, path: '/academy', timezoneId: 'Europe/London' });
  await clickButton(page, 'Studio');
  await clickButton(page, 'New offering');
  await page.getByRole('radio', { name: 'Clinic' }).click();
  await page.getByLabel('Title').fill('Bunker morning');
  await page.getByLabel('Price per golfer').fill('40,5');
  await page.getByLabel('Course or venue').fill('Saguaro Links');
  await page.getByRole('button', { name: 'Location:' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('scottsdale');
  await page.getByRole('button', { name: /Scottsdale.*Arizona/ }).first().click();
  await clickButton(page, 'Save offering');

  const date = `${new Date().getFullYear() + 1}-06-05`;
  await clickButton(page, 'Add a time');
  await pickValue(page, 'Date', date);
  await pickValue(page, 'Start time', '09:30');
  await page.getByLabel('Seats').fill('6');
  await clickButton(page, 'Save time');

  await expect(page.getByRole('button', { name: /0 of 6 booked/ })).toContainText('9:30 AM – 10:30 AM');
  expect((await instructor.get('/offerings')).body.offerings).toMatchObject([
    { kind: 'clinic', priceMinor: 4050, nextStartsAt: `${date}T09:30:00-07:00` },
  ]);
});

test('should edit a title and the seats without announcing a change of plan', async ({ api, openApp }) => {
  const { instructor, offeringPath, student } = await createPaidLesson(toFactoryApi(api));
  const page = await openApp({ golfer: instructor, path: offeringPath });
  await clickButton(page, 'Edit offering');
  await page.getByLabel('Title').fill('Wedge hour');
  await clickButton(page, 'Save offering');
  await expect(page.getByRole('heading', { name: 'Wedge hour' })).toBeVisible();

  await page.getByRole('button', { name: /1 of 1 booked/ }).click();
  await clickButton(page, 'Edit time');
  await page.getByLabel('Seats').fill('3');
  await clickButton(page, 'Save time');
  await expect(getVisibleText(page, '1 of 3 booked')).toBeVisible();
  expect((await student.get('/notifications')).body.notifications).toMatchObject([{ kind: 'seat' }]);
});

test('should refund the listed student when a time is cancelled', async ({ api, openApp }) => {
  const lesson = await createPaidLesson(toFactoryApi(api));
  const page = await openApp({ golfer: lesson.instructor, path: lesson.offeringPath });
  await page.getByRole('button', { name: /1 of 1 booked/ }).click();
  await expect(getVisibleText(page, lesson.student.displayName)).toBeVisible();
  await clickButton(page, 'Cancel time');
  await clickButton(page.getByRole('dialog'), 'Cancel time');

  await expect(page.getByText('Add a time so that golfers can book.')).toBeVisible();
  await api.advanceClock(0);
  expect((await fetchBooking(lesson)).payment.status).toBe('refunded');
});

test('should open the Studio to an applicant once approved', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const page = await openApp({ golfer, path: '/academy' });
  await clickButton(page, 'Your profile');
  await page.getByRole('button', { name: /Apply .*instructor/ }).click();
  await page.getByLabel('Your teaching background').fill('Teaching professional since 2015.');
  await clickButton(page, 'Send application');
  await expect(page.getByRole('heading', { name: "We're reviewing your application" })).toBeVisible();

  const [application] = (await golfer.get('/applications')).body.applications;
  await decideApplication(api.ctx, application.id, { state: 'approved' });
  await clickButton(page, 'Open the Studio');
  await expect(page.getByRole('button', { name: 'New offering' })).toBeVisible();
});
