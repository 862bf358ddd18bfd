import { trigger } from 'react-native-haptic-feedback';

export default {
  playTap: () => trigger('impactLight'),
  playSuccess: () => trigger('notificationSuccess'),
  playWarning: () => trigger('notificationWarning'),
};
