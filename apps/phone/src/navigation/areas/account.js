import NotificationListener from '../../components/notifications/NotificationListener';
import NotificationSettingsScreen from '../../screens/notifications/NotificationSettingsScreen';
import NotificationsScreen from '../../screens/notifications/NotificationsScreen';
import BlockedGolfersScreen from '../../screens/profile/BlockedGolfersScreen';
import ChangePasswordScreen from '../../screens/profile/ChangePasswordScreen';
import DeleteAccountScreen from '../../screens/profile/DeleteAccountScreen';
import PayoutSetupScreen from '../../screens/profile/PayoutSetupScreen';
import ProfileEditorScreen from '../../screens/profile/ProfileEditorScreen';
import ProfileScreen from '../../screens/profile/ProfileScreen';
import SettingsScreen from '../../screens/profile/SettingsScreen';

export default {
  Listener: NotificationListener,
  screens: [
    { name: 'Profile', path: 'profile', component: ProfileScreen },
    {
      name: 'ProfileEditor', path: 'profile/edit', component: ProfileEditorScreen, isEditor: true,
    },
    { name: 'PayoutSetup', path: 'profile/payout', component: PayoutSetupScreen },
    { name: 'Notifications', path: 'notifications', component: NotificationsScreen },
    { name: 'Settings', path: 'settings', component: SettingsScreen },
    { name: 'NotificationSettings', path: 'settings/notifications', component: NotificationSettingsScreen },
    { name: 'BlockedGolfers', path: 'settings/blocked', component: BlockedGolfersScreen },
    { name: 'ChangePassword', path: 'settings/password', component: ChangePasswordScreen },
    { name: 'DeleteAccount', path: 'settings/delete', component: DeleteAccountScreen },
  ],
};
