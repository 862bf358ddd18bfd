import { act, screen, waitFor } from '@testing-library/react-native';
import { createPage } from '../../../../dev/stand-ins/endpoints';
import { buildEventSummary } from '../support/eventFixtures';
import createTestApp from '../support/testApp';

const TWO_HOUR_REMINDER_ID = 'event-reminder:event-1:7200000';

/** Renders the app with one upcoming event, and returns the device's `notifications`. */
const renderWithEvent = async ({ myState, isEnabled = true }) => {
  const app = createTestApp();
  app.device.notifications.getScheduledIds.mockResolvedValue([TWO_HOUR_REMINDER_ID, 'unrelated-id']);
  app.endpoints.setResponse('GET /events/mine', createPage('events', [buildEventSummary({ myState })]));
  app.endpoints.setResponse('GET /notifications/switches', { switches: { reminder: isEnabled } });
  await app.render('events');
  return app.device.notifications;
};

describe('Event reminders', () => {
  it.each(['going', 'hosting'])('should be scheduled 24 and 2 hours before the start when %s', async (myState) => {
    const { schedule } = await renderWithEvent({ myState });

    await waitFor(() => expect(schedule.mock.calls.map(([{ at }]) => at.toISOString()))
      .toEqual(['2038-05-07T14:40:00.000Z', '2038-05-08T12:40:00.000Z']));
  });

  it("should not be shown a second time when the server's reminder arrives", async () => {
    const app = createTestApp();
    await app.render('events');
    await screen.findByRole('tab', { name: 'Events' });

    for (const kind of ['reminder', 'plan']) {
      const notification = { kind, subject: { type: 'event', id: 'event-1' } };
      await act(async () => app.socket.emitFromServer('notification:new', { notification, muted: false }));
    }

    expect(app.device.notifications.show.mock.calls.map(([{ kind }]) => kind)).toEqual(['plan']);
  });

  it.each([
    ['the golfer has no seat', { myState: 'waitlisted' }],
    ['they are switched off', { myState: 'going', isEnabled: false }],
  ])('should be cancelled when %s', async (_description, options) => {
    const { cancel, schedule } = await renderWithEvent(options);

    await waitFor(() => expect(cancel.mock.calls).toEqual([[TWO_HOUR_REMINDER_ID]]));
    expect(schedule).not.toHaveBeenCalled();
  });
});
