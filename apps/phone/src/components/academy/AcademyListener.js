import { useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '../../context/SocketContext';
import { ACADEMY_KEY } from '../../services/academyService';

export default function AcademyListener() {
  const queryClient = useQueryClient();
  const invalidateKey = (queryKey) => queryClient.invalidateQueries({ queryKey });

  useSocketEvent('payment:updated', ({ payment }) => {
    if (payment.purpose === 'booking') invalidateKey(ACADEMY_KEY);
  });
  useSocketEvent('notification:new', ({ notification: { kind, subject } }) => {
    // An application's decision is an `account` notification.
    if (kind === 'account' || ['booking', 'offering'].includes(subject?.type)) invalidateKey(ACADEMY_KEY);
  });
  return null;
}
