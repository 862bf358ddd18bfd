import { hostEvent } from '../../browser/support/hosting.js';
import {
  applyDefaults, clickFirst, fillField, lookUpByTitle,
} from './helpers.js';

const lookUpEvent = (title) => lookUpByTitle('events', title);

const OPEN_EVENT = lookUpEvent('Need a fourth, walking');
const JOINED_EVENT = lookUpEvent('Desert Classic charity scramble');
const INVITED_EVENT = lookUpEvent('Twilight nine and tacos');
const LIMITED_EVENT = lookUpEvent('Scratch skins from the tips');
const FULL_EVENT = lookUpEvent('Dawn patrol, done by ten');

// The venue is outside every seeded golfer's radius, so the event appears in no other scene.
const createPaidEvent = async (api) => {
  const host = await api.createGolfer({ payout: true });
  const { path } = await hostEvent(host, { priceMinor: 9500, lat: 32.22, lng: -110.97 });
  return { path, golfer: await api.createGolfer() };
};

export default applyDefaults({ login: 'morgan', path: '/events' }, {
  Events: { text: /spots? left/, loadsData: true, emptyText: 'No events nearby yet' },
  'Events-no-results': { steps: [fillField('Search events', 'curling')], text: 'No events match' },
  'Events-mine': { steps: [clickFirst('tab', /^My events/)], text: 'Sunday loop', emptyText: 'Nothing coming up' },
  'Events-map': { steps: ['Show map'], text: /^\d+ events$/ },
  SharedPinSheet: { steps: ['Show map', clickFirst('button', /and \d+ more$/)], text: 'events here', showsUserText: true },
  EventFilterSheet: { steps: ['Filters'], text: 'I can join' },
  SearchAreaSheet: { steps: [/^Search area/], text: 'Where to look' },
  CitySearchSheet: {
    steps: [/^Search area/, /^Town or city/, fillField('Search towns and cities', 'st andr')], text: 'Scotland',
  },
  Event: { path: OPEN_EVENT, text: 'You qualify', loadsData: true },
  'Event-going': { path: JOINED_EVENT, text: "You're going" },
  'Event-invited': { path: INVITED_EVENT, text: 'invited you' },
  'Event-outside-limits': { path: LIMITED_EVENT, text: 'Handicap limit' },
  'Event-waitlisted': { path: FULL_EVENT, text: 'in line' },
  'Event-requested': { path: lookUpEvent('Birthday round'), text: 'Request sent' },
  'Event-cancelled': { path: lookUpEvent('High desert day trip'), text: 'overseeding' },
  'Event-ended': { path: lookUpEvent('Saturday regulars'), text: 'Event over' },
  'Event-hosting': { path: lookUpEvent('Sunday loop with music on'), text: "You're hosting" },
  'Event-other-time-zone': { path: lookUpEvent('Links in any weather'), text: 'Gorse Hill Links' },
  'Event-not-found': { path: '/events/00000000-0000-4000-8000-000000000000', text: 'Not available' },
  VenueSheet: {
    path: OPEN_EVENT, steps: ['Open the map'], text: /^Directions$/, showsUserText: true,
  },
  LeaveSheet: { path: JOINED_EVENT, steps: [/^Leave event/], text: 'Leave this event?' },
  DeclineInviteSheet: { path: INVITED_EVENT, steps: ['Decline'], text: 'Decline this invitation?' },
  JoinRefusalSheet: { path: LIMITED_EVENT, steps: ['Join'], text: 'Outside the limit' },
  'JoinRefusalSheet-full': {
    login: 'priya', path: FULL_EVENT, steps: ['Join'], text: 'No seat for now',
  },
  EventCheckout: {
    setUp: createPaidEvent, steps: ['Join'], text: 'One seat', showsUserText: true,
  },
  'EventCheckout-paid': { setUp: createPaidEvent, steps: ['Join', /^Pay/, /^Confirm and pay/], text: "You're in" },
});
