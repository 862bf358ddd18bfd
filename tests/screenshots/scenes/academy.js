import { createLesson } from '../../../apps/api/tests/support/academy.js';
import { toFactoryApi } from '../../browser/support/academy.js';
import { applyDefaults, clickFirst, lookUpByTitle } from './helpers.js';

const OFFERING = lookUpByTitle('offerings', 'Private swing lesson');
const BOOKING_STEPS = [clickFirst('radio', /spot left/), 'Book'];
const openSession = clickFirst('button', /1 of 1 booked/);

// The venue is outside every seeded golfer's radius, so the lesson appears in no other scene.
const createOpenLesson = async (api) => {
  const { offeringPath } = await createLesson(toFactoryApi(api), { lat: 32.22, lng: -110.97 });
  return { path: offeringPath, golfer: await api.createGolfer() };
};

export default {
  ...applyDefaults({ login: 'morgan' }, {
    Academy: {
      path: '/academy', text: 'Private swing lesson', loadsData: true, emptyText: 'No lessons nearby yet',
    },
    'Academy-bookings': { path: '/academy?view=bookings', text: 'Bunkers without fear' },
    OfferingFilterSheet: { path: '/academy', steps: [/^Filters/], text: 'Show lessons' },
    Offering: { path: OFFERING, text: 'Choose a time', loadsData: true },
    Bookings: {
      path: '/bookings', text: 'Bunkers without fear', loadsData: true, emptyText: 'No lessons booked',
    },
    'Bookings-detail': {
      path: '/bookings', steps: [/Bunkers without fear/], text: 'Cancel booking', showsUserText: true,
    },
    'Bookings-cancel': { path: '/bookings', steps: [/Bunkers without fear/, 'Cancel booking'], text: 'Keep booking' },
    Apply: { path: '/apply/instructor', text: 'Your teaching background' },
    'Apply-shop': { path: '/apply/shop', text: 'About your shop', loadsData: true },
  }),
  'Apply-pending': { login: 'renee', path: '/apply/instructor', text: "We're reviewing" },
  BookingCheckout: {
    setUp: createOpenLesson, steps: BOOKING_STEPS, text: 'Held for you', showsUserText: true,
  },
  'BookingCheckout-paid': {
    setUp: createOpenLesson, steps: [...BOOKING_STEPS, /^Pay/, /^Confirm and pay/], text: "You're booked",
  },
  ...applyDefaults({ login: 'elena', path: OFFERING }, {
    Studio: {
      path: '/studio', text: 'Private swing lesson', loadsData: true, emptyText: 'Nothing offered yet',
    },
    'Offering-own': { text: 'Add a time' },
    OfferingEditor: { steps: ['Edit offering'], text: 'Save offering' },
    SessionEditor: { steps: ['Add a time'], text: 'Save time', showsUserText: true },
    SessionBookings: { steps: [openSession], text: 'Tess', showsUserText: true },
    'SessionBookings-cancel': { steps: [openSession, 'Cancel time'], text: 'Cancel this time?' },
  }),
};
