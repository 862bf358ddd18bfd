import { blockGolfer } from '../../../apps/api/tests/support/golfers.js';
import { PASSWORD } from '../../../dev/logins.js';
import { applyDefaults, fillField } from './helpers.js';

const DELETION_STEPS = [fillField('Password', PASSWORD), 'Delete my account'];

const createBlock = async (api) => {
  const golfer = await api.createGolfer();
  await blockGolfer(api, golfer, await api.createGolfer());
  return { golfer };
};

export default applyDefaults({ login: 'morgan' }, {
  Profile: { path: '/profile', text: 'When you play', showsUserText: true },
  ProfileEditor: { path: '/profile/edit', text: 'Save profile' },
  PayoutSetup: { path: '/profile/payout', text: 'Payout account ID' },
  Notifications: {
    path: '/notifications', text: 'refunded', loadsData: true, emptyText: 'Nothing yet',
  },
  NotificationSettings: { path: '/settings/notifications', text: 'Choose what reaches you', loadsData: true },
  Settings: { path: '/settings', text: 'Theme' },
  'Settings-sign-out': { path: '/settings', steps: [/^Sign out/], text: 'Sign out?' },
  ChangePassword: { path: '/settings/password', text: 'Current password' },
  DeleteAccount: { path: '/settings/delete', text: 'Your profile is erased' },
  'DeleteAccount-confirm': { path: '/settings/delete', steps: DELETION_STEPS, text: 'Keep my account' },
  // The seeded account has an unshipped sale, so the server refuses the deletion.
  'DeleteAccount-open-sales': { path: '/settings/delete', steps: [...DELETION_STEPS, 'Delete for good'], text: /^Open sales$/ },
  Terms: { path: '/terms', text: 'Fair play' },
  Privacy: { path: '/privacy', text: 'What we keep' },
  Support: { path: '/support', text: 'Talk to us' },
  About: { path: '/about', text: 'Place names' },
  'Profile-pro-shop': {
    login: 'walt', path: '/profile', text: 'When you play', showsUserText: true,
  },
  BlockedGolfers: {
    setUp: createBlock, path: '/settings/blocked', text: 'Unblock', loadsData: true, emptyText: "You haven't blocked anyone",
  },
  UnblockSheet: {
    setUp: createBlock, path: '/settings/blocked', steps: [/^Unblock/], text: 'Unblock golfer',
  },
});
