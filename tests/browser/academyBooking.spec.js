import { HOUR } from '@teeward/rules/time';
import {
  createHeldLesson, createInstructor, createLesson, createOffering, createPaidLesson, fetchSession,
} from '../../apps/api/tests/support/academy.js';
import { toFactoryApi } from './support/academy.js';
import { expect, test } from './support/fixtures.js';
import { clickButton, getVisibleText } from './support/locators.js';
import { payTotal } from './support/orders.js';

const selectTime = (page) => page.getByRole('radio', { name: /left/ }).click();

const getConfirmation = (page) => page.getByRole('heading', { name: "You're booked" });

test('should confirm exactly one booking when two golfers book one seat at once', async ({ api, openApp }) => {
  const lesson = await createLesson(toFactoryApi(api), { seats: 1 });
  const golfers = await Promise.all([api.createGolfer(), api.createGolfer()]);
  const path = lesson.offeringPath;
  const pages = await Promise.all(golfers.map((golfer) => openApp({ golfer, path })));
  await Promise.all(pages.map(selectTime));

  const outcomes = await Promise.all(pages.map(async (page) => {
    await clickButton(page, 'Book');
    const message = await page.getByText(/^(Held for you|This lesson is full)/).textContent();
    if (message.includes('full')) return 'full';
    await payTotal(page, '$95.00');
    await expect(getConfirmation(page)).toBeVisible();
    return 'booked';
  }));

  expect(outcomes.sort()).toEqual(['booked', 'full']);
  expect((await lesson.instructor.get(`${lesson.sessionPath}/bookings`)).body.bookings).toHaveLength(1);
  expect(await api.getGatewayIntents()).toMatchObject([{ status: 'succeeded', amountMinor: 9500 }]);
});

test('should filter offerings by distance, price and type', async ({ api, openApp }) => {
  const instructor = await createInstructor(toFactoryApi(api));
  await createOffering(instructor, { title: 'Private hour' });
  await createOffering(instructor, { title: 'Bunker morning', kind: 'clinic', priceMinor: 4050 });
  await createOffering(instructor, { title: 'Canyon hour', priceMinor: 4000, lat: 34 });
  const page = await openApp({ golfer: await api.createGolfer(), path: '/academy' });
  const cards = page.getByRole('button', { name: /Saguaro Links/ });
  await expect(cards).toHaveCount(2);

  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('slider', { name: 'Distance' }).click({ position: { x: 330, y: 22 } });
  await page.getByLabel('Highest price').fill(' 40,50');
  await clickButton(page, 'Show lessons');
  await expect(page.getByText('Canyon hour')).toBeVisible();
  await expect(page.getByText('Private hour')).toBeHidden();

  await page.getByRole('radio', { name: 'Clinic' }).click();
  await expect(cards).toHaveText([/Bunker morning/]);
});

test('should book a free offering without checkout', async ({ api, openApp }) => {
  const lesson = await createLesson(toFactoryApi(api), { priceMinor: 0 });
  const page = await openApp({ golfer: await api.createGolfer(), path: lesson.offeringPath });
  await selectTime(page);
  await clickButton(page, 'Book');

  await expect(page.getByRole('button', { name: 'Cancel booking' })).toBeVisible();
  expect((await fetchSession(lesson)).seatsTaken).toBe(1);
  expect(await api.getGatewayIntents()).toEqual([]);
});

test('should release the seat after a decline and take it again on retry', async ({ api, openApp }) => {
  const lesson = await createHeldLesson(toFactoryApi(api));
  const page = await openApp({ golfer: lesson.student, path: `/bookings/${lesson.booking.id}` });
  await clickButton(page, 'Finish paying');
  await api.setGatewayBehaviour({ confirm: 'fail', message: 'Insufficient funds.' });
  await payTotal(page, '$95.00');
  await expect(page.getByText('Insufficient funds.')).toBeVisible();
  expect((await fetchSession(lesson)).seatsLeft).toBe(1);

  await api.setGatewayBehaviour({ confirm: 'succeed' });
  await clickButton(page, 'Try again');
  await clickButton(page, 'View booking');
  await expect(getVisibleText(page, 'Paid')).toBeVisible();
});

test('should confirm a pending payment once the gateway answers', async ({ api, openApp }) => {
  const { student, booking } = await createHeldLesson(toFactoryApi(api));
  const page = await openApp({ golfer: student, path: `/bookings/${booking.id}` });
  await clickButton(page, 'Finish paying');
  await api.setGatewayBehaviour({ confirm: 'pending' });
  await payTotal(page, '$95.00');
  await expect(page.getByRole('heading', { name: 'Payment pending' })).toBeVisible();

  await api.setGatewayBehaviour({ confirm: 'succeed' });
  await api.advanceClock(0);
  await expect(getConfirmation(page)).toBeVisible();
});

test('should show a changed price before charging it', async ({ api, openApp }) => {
  const { instructor, offeringPath } = await createLesson(toFactoryApi(api));
  const page = await openApp({ golfer: await api.createGolfer(), path: offeringPath });
  await selectTime(page);
  await instructor.patch(offeringPath, { priceMinor: 12000 }).expect(200);
  await clickButton(page, 'Book');
  await clickButton(page, 'See new total');
  await payTotal(page, '$120.00');

  await expect(getConfirmation(page)).toBeVisible();
  expect(await api.getGatewayIntents()).toMatchObject([{ amountMinor: 12000 }]);
});

for (const [hoursAhead, terms, result] of [
  [25, "You'll get $95.00 back.", 'Sent back to you'],
  [23, "The start is within 24 hours, so you won't get your $95.00 back.", 'Paid, and cancelled too late for a refund'],
]) {
  test(`should state the refund before cancelling ${hoursAhead} hours ahead`, async ({ api, openApp }) => {
    const { student } = await createPaidLesson(toFactoryApi(api), { startsIn: hoursAhead * HOUR });
    const page = await openApp({ golfer: student, path: '/academy' });
    await page.getByRole('tab', { name: 'My bookings' }).click();
    await page.getByRole('button', { name: /Booked/ }).click();
    await clickButton(page, 'Cancel booking');
    await expect(page.getByRole('dialog')).toContainText(terms);

    await clickButton(page.getByRole('dialog'), 'Cancel booking');
    await expect(getVisibleText(page, result)).toBeVisible();
  });
}

test('should open a chat with the instructor from a booking', async ({ api, openApp }) => {
  const { student, booking, instructor } = await createPaidLesson(toFactoryApi(api));
  const page = await openApp({ golfer: student, path: `/bookings/${booking.id}` });
  await clickButton(page, 'Message instructor');
  await page.getByRole('textbox').fill('Should I bring my own wedges?');
  await clickButton(page, 'Send');

  await expect.poll(async () => (await instructor.get('/conversations')).text).toContain('Should I bring my own wedges?');
});
