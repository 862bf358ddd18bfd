import { act, screen, waitFor } from '@testing-library/react-native';
import createHostingApp, { HOSTED_EVENT } from '../support/hostingApp';
import { pressButton, typeText } from '../support/interactions';

const UPDATE_ROUTE = 'PATCH /events/event-1';

const renderEditor = async (search = '') => {
  const app = createHostingApp();
  app.endpoints.setResponse(UPDATE_ROUTE, { event: HOSTED_EVENT });
  await app.render(`event-editor${search}`);
  return app;
};

describe('EventEditor', () => {
  it('should show an error beside each missing field', async () => {
    await renderEditor();

    await pressButton('Create event');

    for (const message of ['The venue is required.', 'Pick a date.', 'Pick a time.', "Choose the venue's town."]) {
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
  });

  it('should offer payout setup once a price is typed', async () => {
    await renderEditor();

    await typeText('Price per player', '25');

    expect(await screen.findByText('Set up payouts')).toBeOnTheScreen();
  });

  it('should ask before discarding typed text', async () => {
    await renderEditor();
    await typeText('Title', 'Dawn nine');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('should disable saving while offline', async () => {
    const app = await renderEditor();
    await screen.findByLabelText('Title');

    act(() => app.device.setOnline(false));

    expect(screen.getByRole('button', { name: 'Create event' })).toBeDisabled();
  });

  it('should send only the changed fields of an edit', async () => {
    const app = await renderEditor('?id=event-1');
    await typeText('Highest handicap', '+1,5');

    await pressButton('Save changes');

    await waitFor(() => expect(app.getBodies(UPDATE_ROUTE)).toEqual([{ handicapMax: -1.5 }]));
  });

  it('should keep the duration when a new start moves the end past midnight', async () => {
    const app = await renderEditor('?id=event-1');
    await pressButton(/^Start time:/);
    await typeText('Start time picker', '22:30');
    await pressButton('Done');

    await pressButton('Save changes');

    await waitFor(() => expect(app.getBodies(UPDATE_ROUTE)).toMatchObject([{ startsAt: '2030-05-04T22:30', endsAt: '2030-05-05T01:30' }]));
  });

  it('should show a refused start beside the field and in the action bar', async () => {
    const app = await renderEditor('?id=event-1');
    const message = 'Choose a start that is still ahead.';
    app.endpoints.setError(UPDATE_ROUTE, {
      status: 400, code: 'invalid', message, fields: { startsAt: message },
    });

    await pressButton('Save changes');

    await waitFor(() => expect(screen.getAllByText(message)).toHaveLength(2));
  });

  it('should retry a timed-out create with the same id', async () => {
    const app = createHostingApp();
    app.endpoints.setResponse('GET /events/event-1/host-again', { draft: HOSTED_EVENT, players: [] });
    app.endpoints.setTimeoutError('POST /events');
    await app.render('event-editor?repeatId=event-1');
    await pressButton('Create event');

    await pressButton('Retry');

    const [{ id }] = app.getBodies('POST /events');
    await waitFor(() => expect(app.getBodies('POST /events')).toMatchObject([{ id: expect.any(String) }, { id }]));
  });
});
