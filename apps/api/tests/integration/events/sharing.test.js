import { describe, expect, it } from 'vitest';
import createEventHelpers from '../../support/events.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const { addPlayer, createEvent } = createEventHelpers(api);

const getProperty = (calendar, name) => new RegExp(`^${name}:(.*)$`, 'm').exec(calendar)[1];

describe('calendar files', () => {
  it('should state the start in UTC', async () => {
    const event = await createEvent({ startsAt: '2030-06-01T07:40' });
    const { text, type } = await event.host.get(`${event.path}/calendar.ics`);
    expect([type, getProperty(text, 'DTSTART')]).toEqual(['text/calendar', '20300601T144000Z']);
  });

  it('should update one entry through confirmation, change and cancellation', async () => {
    const event = await createEvent();
    const player = await addPlayer(event);
    await event.host.patch(event.path, { venueName: 'Papago Park' });
    await event.host.post(`${event.path}/cancel`);
    const entries = (await api.mailsTo(player.email)).map(({ icalEvent }) => (
      ['SEQUENCE', 'UID', 'STATUS'].map((name) => getProperty(icalEvent.content, name))
    ));
    const uid = `${event.id}@teeward`;
    expect(entries.sort()).toEqual([['1', uid, 'CONFIRMED'], ['2', uid, 'CONFIRMED'], ['3', uid, 'CANCELLED']]);
  });

  it('should cancel the entry of a player who leaves', async () => {
    const event = await createEvent();
    const player = await addPlayer(event);
    await player.post(`${event.path}/leave`);
    const mail = (await api.mailsTo(player.email)).find(({ subject }) => subject.startsWith('You left'));
    expect(mail.icalEvent.method).toBe('CANCEL');
  });
});

describe('share pages', () => {
  it('should show a public event without naming anyone', async () => {
    const event = await createEvent({ priceMinor: 9500, guests: ['Zebedee'], description: 'Ask for Zebedee.' });
    const { text } = await api.anonymous.get(new URL(event.shareUrl).pathname).expect(200);
    ['Saturday foursome', '$95', '2 spots left', `teeward://events/${event.id}`].forEach((part) => expect(text).toContain(part));
    [event.host.displayName, 'Zebedee'].forEach((name) => expect(text).not.toContain(name));
  });

  it('should escape markup in a title', async () => {
    const event = await createEvent({ title: '"><b>Skins</b>' });
    expect((await api.anonymous.get(`/share${event.path}`).expect(200)).text).not.toContain('<b>');
  });

  it.each([{ visibility: 'private' }, { sameGenderOnly: true }])('should show %j as it shows an unknown event', async (overrides) => {
    const getPage = async (id) => (await api.anonymous.get(`/share/events/${id}`).expect(404)).text.replace(id, '');
    const event = await createEvent(overrides);
    expect(await getPage(event.id)).toBe(await getPage(crypto.randomUUID()));
  });

  it("should open a golfer's profile without naming them", async () => {
    const golfer = await api.golfer();
    const { text } = await api.anonymous.get(`/share/golfers/${golfer.id}`).expect(200);
    expect(text).toContain(`teeward://golfers/${golfer.id}`);
    expect(text).not.toContain(golfer.displayName);
  });
});
