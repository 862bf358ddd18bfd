import { pressByRole, typeText } from '../support/interactions';

const SIGNED_OUT = { isSignedIn: false };

/**
 * How to reach each registered screen: `options` for the test app, a deep-link `path`, then `steps`
 * (button names or functions). `text` appears once the screen has rendered its data.
 */
export default {
  Welcome: { options: SIGNED_OUT, text: /Find your people/ },
  SignIn: { options: SIGNED_OUT, steps: ['Sign in'], text: 'Welcome back' },
  SignUp: { options: SIGNED_OUT, steps: ['Create account'], text: 'Create your account' },
  ResetPassword: { options: SIGNED_OUT, steps: ['Sign in', 'Forgot password?'], text: 'Reset your password' },
  RedeemCode: {
    options: SIGNED_OUT,
    steps: ['Create account', () => typeText('E-mail', 'robin@example.com'), 'Send code'],
    text: 'Check your e-mail',
  },
  Onboarding: { options: { user: null }, text: 'About you' },
  Terms: { path: 'terms', text: 'Fair play' },
  Privacy: { path: 'privacy', text: 'What we keep' },
  Support: { path: 'support', text: 'Talk to us' },
  About: { path: 'about', text: 'Place names' },

  Match: { path: 'match', text: '87% match' },
  Connections: { path: 'connections', text: 'Invite to event' },
  Golfer: { path: 'golfers/golfer-1', text: 'Tess wants to connect' },
  Messages: { path: 'messages', text: 'You matched. Say hello.' },
  Chat: { path: 'conversations/chat-1', text: 'Text 1' },

  Events: { path: 'events', text: 'Need a fourth' },
  Event: { path: 'events/event-2', text: '1 of 4 going' },
  EventCheckout: { path: 'events/event-2', steps: ['Join'], text: 'One seat' },
  EventEditor: { path: 'event-editor?id=event-1', text: 'Save changes' },
  ManageEvent: { path: 'events/event-1/manage', text: '$190.00' },

  Academy: { path: 'academy', text: 'Short game tune-up' },
  Offering: { path: 'offerings/offering-1', text: '3 spots left' },
  BookingCheckout: {
    path: 'offerings/offering-1', steps: [() => pressByRole('radio', /3 spots left/), 'Book'], text: /Held for you/,
  },
  Bookings: { path: 'bookings', text: 'Short game tune-up' },
  Studio: { path: 'studio', text: 'Short game tune-up' },
  OfferingEditor: { path: 'offerings/offering-2', steps: ['Edit offering'], text: 'Save offering' },
  SessionEditor: { path: 'offerings/offering-2', steps: ['Add a time'], text: 'Save time' },
  SessionBookings: { path: 'offerings/offering-2', steps: [/1 of 4 booked/], text: 'Tess Sandoval' },
  Apply: { path: 'apply/instructor', text: 'Your teaching background' },

  Shop: { path: 'shop', text: 'Tour driver' },
  Listing: { path: 'listings/listing-1', text: 'Comes with its headcover.' },
  SellerListings: { path: 'sellers/seller-1', text: 'Tour driver' },
  MyListings: { path: 'my-listings', text: 'Tour driver' },
  ListingEditor: { path: 'sell', text: 'Publish' },

  Orders: { path: 'orders', text: 'Tour driver' },
  Order: { path: 'orders/order-1', text: 'The seller is getting your order ready.' },
  OrderCheckout: { path: 'orders/order-1', steps: ['Continue to payment'], text: 'Pay $112.50' },
  ReportProblem: { path: 'orders/order-1', steps: ['Report a problem'], text: 'What went wrong?' },
  ShipOrder: { path: 'orders/order-2', steps: ['Ship order'], text: 'Mark shipped' },
  DisputeReply: { path: 'orders/order-2', steps: ['Reply to the buyer'], text: 'Your side' },
  ShippingQueue: { path: 'orders/to-ship', text: 'Mark shipped' },
  Addresses: { path: 'addresses', text: 'Sam Ortiz' },
  AddressEditor: { path: 'addresses', steps: ['Add an address'], text: 'Save address' },
  Earnings: { path: 'earnings', text: '$104.50' },

  Profile: { path: 'profile', text: 'Morgan Reyes' },
  ProfileEditor: { path: 'profile/edit', text: 'Save profile' },
  PayoutSetup: { path: 'profile/payout', text: 'Payout account ID' },
  Notifications: { path: 'notifications', text: 'You matched with Tess' },
  Settings: { path: 'settings', text: 'Theme' },
  NotificationSettings: { path: 'settings/notifications', text: /Choose what reaches you/ },
  BlockedGolfers: { path: 'settings/blocked', text: 'Unblock' },
  ChangePassword: { path: 'settings/password', text: 'Current password' },
  DeleteAccount: { path: 'settings/delete', text: 'Your profile is erased' },
};
