import PayoutSetupScreen from '../../screens/profile/PayoutSetupScreen';
import ProfileScreen from '../../screens/profile/ProfileScreen';

export default {
  screens: [
    { name: 'Profile', path: 'profile', component: ProfileScreen },
    { name: 'PayoutSetup', path: 'profile/payout', component: PayoutSetupScreen },
  ],
};
