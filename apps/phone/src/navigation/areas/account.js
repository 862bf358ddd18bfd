import NotificationListener from '../../components/notifications/NotificationListener';

export default {
  Listener: NotificationListener,
  screens: [
    { name: 'Profile', path: 'profile', load: () => require('../../screens/profile/ProfileScreen') },
    {
      name: 'ProfileEditor', path: 'profile/edit', isEditor: true, load: () => require('../../screens/profile/ProfileEditorScreen'),
    },
    { name: 'PayoutSetup', path: 'profile/payout', load: () => require('../../screens/profile/PayoutSetupScreen') },
    { name: 'Notifications', path: 'notifications', load: () => require('../../screens/notifications/NotificationsScreen') },
    { name: 'Settings', path: 'settings', load: () => require('../../screens/profile/SettingsScreen') },
    { name: 'NotificationSettings', path: 'settings/notifications', load: () => require('../../screens/notifications/NotificationSettingsScreen') },
    { name: 'BlockedGolfers', path: 'settings/blocked', load: () => require('../../screens/profile/BlockedGolfersScreen') },
    { name: 'ChangePassword', path: 'settings/password', load: () => require('../../screens/profile/ChangePasswordScreen') },
    { name: 'DeleteAccount', path: 'settings/delete', load: () => require('../../screens/profile/DeleteAccountScreen') },
  ],
};
