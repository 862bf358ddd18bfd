import sql from 'sql-template-tag';
import { applyDefaults, createPathLookup, lookUpByLogin } from './helpers.js';

export default applyDefaults({ isConsole: true, login: 'admin' }, {
  signIn: { login: undefined, path: '/admin/sign-in', text: 'Password' },
  reports: { path: '/admin/reports', text: 'Hit into our group' },
  applications: { path: '/admin/applications', text: 'college golf' },
  disputes: { path: '/admin/disputes', text: '3 hybrid' },
  dispute: {
    path: createPathLookup('/admin/disputes/:id', sql`SELECT id FROM disputes WHERE reply IS NOT NULL`),
    text: 'asked UPS to trace it',
  },
  refunds: { path: '/admin/refunds', text: 'Refunds owed' },
  payouts: { path: '/admin/payouts', text: 'Payouts' },
  users: { path: '/admin/users', text: '@' },
  'users-no-results': { path: '/admin/users?q=trombone', text: 'Users' },
  user: { path: lookUpByLogin('/admin/users/:id', 'brett'), text: 'brett@teeward.example' },
  confirm: { path: lookUpByLogin('/admin/users/:id/suspend', 'brett'), text: 'They are signed out' },
  listings: { path: '/admin/listings', text: 'Tour driver' },
  events: { path: '/admin/events', text: 'Birthday round' },
  lessons: { path: '/admin/lessons', text: 'Private swing lesson' },
  log: { path: '/admin/log', text: 'Action log' },
  error: { path: '/admin/missing', text: "That didn't work" },
});
