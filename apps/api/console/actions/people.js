import { APPLICATION_ROLES } from '@teeward/rules/academy/labels';
import decideApplication from '../../services/academy/applications.decide.service.js';
import { findApplication } from '../../services/admin/applicationQueries.js';
import { findUser } from '../../services/admin/userQueries.js';
import removeUser from '../../services/admin/users.remove.service.js';
import restoreAccount from '../../services/safety/account.restore.service.js';
import suspendAccount from '../../services/safety/account.suspend.service.js';

const formatRole = ({ role }) => APPLICATION_ROLES[role].toLowerCase();

/** @type {import('./index.js').AdminAction[]} */
export default [
  {
    resource: 'users',
    name: 'suspend',
    findTarget: findUser,
    note: { label: 'Reason, mailed to the golfer', isRequired: true },
    isDestructive: true,
    getText: (user) => ({
      title: `Suspend ${user.displayName}?`,
      consequence: 'They are signed out and hidden from everyone. Their future events, lessons and unshipped sales are cancelled and refunded, and restoring the account does not bring those back.',
      button: 'Suspend',
      summary: 'Suspended the account',
    }),
    execute: (tx, user, note) => suspendAccount(tx, user.id, note),
  },
  {
    resource: 'users',
    name: 'restore',
    findTarget: findUser,
    getText: (user) => ({
      title: `Restore ${user.displayName}?`,
      consequence: 'They can sign in again, and their profile, chats and listings are shown again.',
      button: 'Restore',
      summary: 'Restored the account',
    }),
    execute: (tx, user) => restoreAccount(tx, user.id),
  },
  {
    resource: 'users',
    name: 'remove',
    findTarget: findUser,
    note: { label: 'Reason, mailed to the golfer', isRequired: true },
    isDestructive: true,
    getText: (user) => ({
      title: `Remove ${user.displayName} for good?`,
      consequence: "Their profile, photos and listings are erased, and their future events, lessons and unshipped sales are refunded. This can't be undone. Their e-mail address is freed, so suspend instead to keep someone out.",
      button: 'Remove account',
      summary: 'Removed the account',
    }),
    execute: (tx, user, note) => removeUser(tx, user.id, note),
  },
  {
    resource: 'applications',
    name: 'approve',
    findTarget: findApplication,
    getText: (application) => ({
      title: `Verify ${application.userName}?`,
      consequence: `Golfers will see them as a verified ${formatRole(application)}.`,
      button: 'Approve',
      summary: `Approved the ${formatRole(application)} application`,
    }),
    execute: (tx, application) => decideApplication(tx, application.id, { state: 'approved' }),
  },
  {
    resource: 'applications',
    name: 'reject',
    findTarget: findApplication,
    note: { label: 'Reason, shown to the golfer', isRequired: true },
    isDestructive: true,
    getText: (application) => ({
      title: `Turn down ${application.userName}?`,
      consequence: 'They are told why, and can apply again.',
      button: 'Turn down',
      summary: `Turned down the ${formatRole(application)} application`,
    }),
    execute: (tx, application, note) => decideApplication(tx, application.id, { state: 'rejected', note }),
  },
];
