import { expect, test } from './support/fixtures.js';
import { getButton, getHeading } from './support/locators.js';

const EMPTY_STATE = 'No golfers fit your filters nearby. Widen your radius or handicap range.';

const getMatchedSheet = (page) => page.getByRole('dialog', { name: 'Matched' });

const listCandidateNames = async (golfer) => (
  (await golfer.get('/candidates')).body.candidates.map(({ displayName }) => displayName)
);

/** Creates Morgan, and two candidates that rank in the order Jordan, Tess. */
const createGolfers = async (api) => ({
  morgan: await api.createGolfer({ displayName: 'Morgan Reyes', handicap: 16 }),
  jordan: await api.createGolfer({ displayName: 'Jordan Lee', handicap: 14, gender: 'male' }),
  tess: await api.createGolfer({
    displayName: 'Tess Sandoval', handicap: -2.4, level: 'expert', homeLat: 33.7,
  }),
});

const dragCard = async (page, distance) => {
  await page.mouse.move(195, 300);
  await page.mouse.down();
  await page.mouse.move(195 + distance, 300, { steps: 10 });
  await page.mouse.up();
};

const setRadius = async (page, fraction) => {
  const slider = page.getByRole('slider', { name: 'Distance' });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
};

test('should show both golfers the Matched sheet and a new conversation', async ({ api, openApp }) => {
  const { morgan, jordan } = await createGolfers(api);
  const morganPage = await openApp({ golfer: morgan });
  const jordanPage = await openApp({ golfer: jordan });

  await getButton(morganPage, 'Connect').click();
  await getButton(jordanPage, 'Connect').click();

  for (const [page, name] of [[morganPage, 'Jordan Lee'], [jordanPage, 'Morgan Reyes']]) {
    await expect(getMatchedSheet(page)).toContainText(name);
    await getButton(page, 'Later').click();
    await page.getByRole('tab', { name: 'Messages' }).click();
    await expect(page.getByRole('button', { name: new RegExp(`${name}.*You matched`) })).toBeVisible();
  }
});

test('should connect on a drag to the right and open the chat from the Matched sheet', async ({ api, openApp }) => {
  const { morgan, jordan } = await createGolfers(api);
  await jordan.post('/swipes', { toUserId: morgan.id, action: 'connect' });
  const page = await openApp({ golfer: morgan });
  await expect(getHeading(page, 'Jordan Lee')).toBeVisible();

  await dragCard(page, 180);
  await getButton(page, 'Message Jordan').click();

  await expect(page.getByText('No messages yet')).toBeVisible();
});

test('should pass on a drag to the left', async ({ api, openApp }) => {
  const { morgan, jordan } = await createGolfers(api);
  await jordan.post('/swipes', { toUserId: morgan.id, action: 'connect' });
  const page = await openApp({ golfer: morgan });
  await expect(getHeading(page, 'Jordan Lee')).toBeVisible();

  await dragCard(page, -180);

  await expect.poll(() => listCandidateNames(morgan)).toEqual(['Tess Sandoval']);
  expect((await morgan.get('/connections')).body.connections).toEqual([]);
});

test('should reach the empty state while no swipe request has been answered', async ({ api, openApp }) => {
  const page = await openApp({ golfer: (await createGolfers(api)).morgan });
  await page.route('**/swipes', () => {});

  await getButton(page, 'Pass').click();
  await expect(getHeading(page, 'Tess Sandoval')).toBeVisible();
  await getButton(page, 'Connect').click();

  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
});

test('should report a failed swipe and send it again on Retry', async ({ api, openApp }) => {
  const { morgan } = await createGolfers(api);
  const page = await openApp({ golfer: morgan });
  await page.route('**/swipes', (route) => route.abort(), { times: 1 });

  await getButton(page, 'Connect').click();
  await expect(page.getByRole('alert')).toContainText("Your Connect on Jordan Lee wasn't saved.");
  await getButton(page, 'Retry').click();

  await expect.poll(() => listCandidateNames(morgan)).toEqual(['Tess Sandoval']);
});

const FILTERS = {
  'a plus handicap typed with a comma': (page) => page.getByLabel('Highest handicap').fill(' +2,4'),
  gender: (page) => page.getByRole('radio', { name: 'Women' }).click(),
  level: (page) => page.getByRole('radio', { name: 'Expert' }).click(),
};

Object.entries(FILTERS).forEach(([name, setFilter]) => {
  test(`should filter candidates by ${name}`, async ({ api, openApp }) => {
    const page = await openApp({ golfer: (await createGolfers(api)).morgan });

    await getButton(page, 'Filters').click();
    await setFilter(page);
    await getButton(page, 'Show golfers').click();

    await expect(getHeading(page, 'Tess Sandoval')).toBeVisible();
  });
});

test('should find a distant golfer after widening the radius from the empty state', async ({ api, openApp }) => {
  await api.createGolfer({ displayName: 'Dana Kowalski', homeLat: 34.1, radiusKm: 100 });
  const page = await openApp({ golfer: await api.createGolfer({ radiusKm: 40 }) });

  await getButton(page, 'Change filters').click();
  await setRadius(page, 0.9);
  await getButton(page, 'Show golfers').click();

  await expect(getHeading(page, 'Dana Kowalski')).toBeVisible();
});

test('should connect from a profile link and match on Connect back', async ({ api, openApp }) => {
  const { morgan, tess } = await createGolfers(api);
  const morganPage = await openApp({ golfer: morgan, path: `/golfers/${tess.id}` });
  await getButton(morganPage, 'Connect').click();
  await expect(morganPage.getByText('Request sent')).toBeVisible();

  const tessPage = await openApp({ golfer: tess, path: `/golfers/${morgan.id}` });
  await getButton(tessPage, 'Connect back').click();

  await expect(getMatchedSheet(tessPage)).toContainText('Morgan Reyes');
  await expect(getMatchedSheet(morganPage)).toContainText('Tess Sandoval');
});

test('should open a chat from Connections', async ({ api, openApp }) => {
  const { morgan, tess } = await createGolfers(api);
  await api.connectGolfers(morgan, tess);
  const page = await openApp({ golfer: morgan });

  await getButton(page, 'Connections').click();
  await getButton(page, 'Message Tess Sandoval').click();

  await expect(page.getByText('No messages yet')).toBeVisible();
});

test('should remove a golfer who is blocked from their card', async ({ api, openApp }) => {
  const { morgan, jordan } = await createGolfers(api);
  const page = await openApp({ golfer: morgan });

  await getButton(page, 'More').click();
  await getButton(page, 'Block Jordan Lee').click();
  await getButton(page, 'Block').click();

  await expect(getHeading(page, 'Tess Sandoval')).toBeVisible();
  expect(await listCandidateNames(jordan)).toEqual(['Tess Sandoval']);
});
