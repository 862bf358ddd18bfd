import { useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '../../context/SocketContext';
import { ACADEMY_KEY } from '../../services/academyService';
import { PROFILE_KEY } from '../../services/profileService';

export default function AcademyListener() {
  const queryClient = useQueryClient();
  const invalidateKey = (queryKey) => queryClient.invalidateQueries({ queryKey });

  useSocketEvent('payment:updated', ({ payment }) => {
    if (payment.purpose === 'booking') invalidateKey(ACADEMY_KEY);
  });
  useSocketEvent('notification:new', ({ notification: { kind, subject } }) => {
    // An application's decision is an `account` notification, and can change the profile's flags.
    if (kind === 'account') invalidateKey(PROFILE_KEY);
    if (kind === 'account' || ['booking', 'offering'].includes(subject?.type)) invalidateKey(ACADEMY_KEY);
  });
  return null;
}
