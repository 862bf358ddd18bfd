import account from './account.routes.js';
import addresses from './addresses.routes.js';
import applications from './applications.routes.js';
import auth from './auth.routes.js';
import blocks from './blocks.routes.js';
import bookings from './bookings.routes.js';
import candidates from './candidates.routes.js';
import connections from './connections.routes.js';
import conversations from './conversations.routes.js';
import earnings from './earnings.routes.js';
import events from './events.routes.js';
import health from './health.routes.js';
import listings from './listings.routes.js';
import notifications from './notifications.routes.js';
import offerings from './offerings.routes.js';
import orders from './orders.routes.js';
import payments from './payments.routes.js';
import photoFiles from './photoFiles.routes.js';
import photos from './photos.routes.js';
import places from './places.routes.js';
import profile from './profile.routes.js';
import reports from './reports.routes.js';
import share from './share.routes.js';
import swipes from './swipes.routes.js';
import users from './users.routes.js';

/** Public, and not logged: health probes are noise, and a photo's URL is its only credential. */
export const unloggedRoutes = { '/health': health, '/photos': photoFiles };

export const publicRoutes = { '/auth': auth, '/share': share };

/** Open before onboarding too. */
export const signedInRoutes = {
  '/profile': profile, '/places': places, '/photos': photos, '/account': account,
};

export const golferRoutes = {
  '/events': events,
  '/listings': listings,
  '/orders': orders,
  '/payments': payments,
  '/connections': connections,
  '/candidates': candidates,
  '/swipes': swipes,
  '/conversations': conversations,
  '/notifications': notifications,
  '/users': users,
  '/addresses': addresses,
  '/earnings': earnings,
  '/offerings': offerings,
  '/bookings': bookings,
  '/applications': applications,
  '/blocks': blocks,
  '/reports': reports,
};
