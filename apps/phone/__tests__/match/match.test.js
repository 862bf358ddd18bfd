import {
  act, fireEvent, fireEventAsync, screen,
} from '@testing-library/react-native';
import { createPage } from '../../../../dev/stand-ins/endpoints';
import { CONNECTION, TESS } from '../support/chatFixtures';
import { pressButton } from '../support/interactions';
import createTestApp from '../support/testApp';

const findButton = (name) => screen.findByRole('button', { name });

const renderMatch = async (candidates = [{ ...TESS, distanceBand: '5-15' }]) => {
  const app = createTestApp();
  app.endpoints.setResponse('GET /candidates', { candidates });
  await app.render('match');
  return app;
};

describe('MatchScreen', () => {
  it("should show a candidate's plus handicap, distance band, score and shared slots", async () => {
    await renderMatch();

    expect(await screen.findByText('Handicap +2.4 · Expert')).toBeOnTheScreen();
    expect(screen.getByText('5–15 km')).toBeOnTheScreen();
    expect(screen.getByText('87% match')).toBeOnTheScreen();
    expect(screen.getByLabelText("You're both free: Saturday morning, Sunday morning")).toBeOnTheScreen();
  });

  it('should suggest wider filters when there are no candidates', async () => {
    await renderMatch([]);

    expect(await screen.findByText('No golfers fit your filters nearby. Widen your radius or handicap range.')).toBeOnTheScreen();
  });

  it('should disable swiping while offline', async () => {
    const app = await renderMatch();
    await findButton('Connect');

    act(() => app.device.setOnline(false));

    expect(await findButton('Connect')).toBeDisabled();
    expect(await findButton('Pass')).toBeDisabled();
  });

  it('should restore the card when its swipe times out', async () => {
    const app = await renderMatch();
    app.endpoints.setTimeoutError('POST /swipes');

    await pressButton('Pass');

    expect(await screen.findByText(/Your Pass on Tess Sandoval wasn't saved/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Tess Sandoval' })).toBeOnTheScreen();
  });

  it('should announce a match once when it arrives in the response and over the socket', async () => {
    const app = await renderMatch();
    app.endpoints.setResponse('POST /swipes', { connection: CONNECTION });
    await pressButton('Connect');
    await pressButton('Later');

    const nextConnection = { ...CONNECTION, id: 'connection-2', user: { ...TESS, displayName: 'Jordan Lee' } };
    act(() => [CONNECTION, nextConnection].forEach((connection) => (
      app.socket.emitFromServer('conversation:matched', { connection })
    )));

    expect(await screen.findByText('You and Jordan Lee both chose Connect')).toBeOnTheScreen();
  });

  it('should reject a handicap range that is reversed', async () => {
    await renderMatch();
    await pressButton('Filters');

    fireEvent.changeText(await screen.findByLabelText('Lowest handicap'), '20');
    fireEvent.changeText(screen.getByLabelText('Highest handicap'), '10');
    await pressButton('Show golfers');

    expect(await screen.findByText("The highest handicap can't be below the lowest.")).toBeOnTheScreen();
  });
});

describe('ConnectionsScreen', () => {
  it('should open the invite sheet for a connection', async () => {
    const app = createTestApp();
    app.endpoints.setResponse('GET /connections', createPage('connections', [CONNECTION]));
    await app.render('connections');

    await fireEventAsync.press(await screen.findByText('Invite to event'));

    expect(await screen.findByRole('heading', { name: 'Invite Tess' })).toBeOnTheScreen();
  });
});

describe('GolferScreen', () => {
  it.each([
    ['none', 'Connect'],
    ['request_received', 'Connect back'],
    ['request_sent', 'Request sent'],
    ['connected', 'Invite to event'],
    ['self', 'This is how other golfers see you.'],
  ])('should show the relation %s as "%s"', async (relation, expectedText) => {
    const app = createTestApp();
    app.endpoints.setResponse(`GET /users/${TESS.id}`, { user: { ...TESS, relation, conversationId: null } });

    await app.render(`golfers/${TESS.id}`);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
