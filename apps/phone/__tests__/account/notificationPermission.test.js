import { act, screen, waitFor } from '@testing-library/react-native';
import { createPage } from '../../../../dev/stand-ins/endpoints';
import { buildEventDetail, buildEventSummary } from '../support/eventFixtures';
import { pressButton } from '../support/interactions';
import createTestApp from '../support/testApp';

/** Opens a joinable event without the permission. The user already has a seat in another event. */
const renderWithoutPermission = async () => {
  const app = createTestApp();
  const { notifications } = app.device;
  notifications.isAllowed
    .mockImplementation(async () => notifications.requestPermission.mock.calls.length > 0);
  app.endpoints.setResponse('GET /events/mine', createPage('events', [buildEventSummary({ id: 'event-2', myState: 'going' })]));
  app.endpoints.setResponse('GET /notifications/switches', { switches: { reminder: true } });
  app.endpoints.setResponse('GET /events/event-1', { event: buildEventDetail() });
  app.endpoints.setResponse('POST /events/event-1/join', { event: buildEventDetail({ myState: 'going' }) });
  await app.render('events/event-1');
  await screen.findByRole('button', { name: 'Join' });
  return { ...app, notifications };
};

describe('The notification permission', () => {
  it('should not be requested at launch or when a notification arrives', async () => {
    const { notifications, socket } = await renderWithoutPermission();

    await act(async () => socket.emitFromServer('notification:new', { notification: { kind: 'plan' }, muted: false }));

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('should be requested after a join, and then enable the reminders', async () => {
    const { notifications } = await renderWithoutPermission();

    await pressButton('Join');

    await waitFor(() => expect(notifications.schedule).toHaveBeenCalledTimes(2));
    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});
