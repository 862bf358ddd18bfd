import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { SECOND } from '@teeward/rules/time';
import { useSocketEvent } from '../../context/SocketContext';
import useApiMutation from '../../hooks/useApiMutation';
import useApiQuery from '../../hooks/useApiQuery';
import { confirmPayment, getPayment, getPaymentKey } from '../../services/paymentsService';

const POLL_INTERVAL = 3 * SECOND;

const getPaymentState = (payment, isResponseLost) => {
  if (payment?.refundReason) return 'refunded';
  if (payment?.status === 'succeeded') return 'paid';
  if (payment?.pending) return 'pending';
  if (isResponseLost) return 'unknown';
  return payment?.status === 'failed' ? 'declined' : null;
};

/** After a timeout or a 5xx, the charge may or may not have happened. */
const isAmbiguousError = (error) => error.retryable && !['offline', 'payments_unavailable'].includes(error.code);

/**
 * Tracks `initialPayment` until it settles. Only `submitPayment` starts a charge: polling and
 * `refetchPayment` use GET, so they never create an attempt.
 */
export default function usePayment(initialPayment) {
  const paymentId = initialPayment?.id;
  const queryClient = useQueryClient();
  const [responseLostAt, setResponseLostAt] = useState(0);

  const cachePayment = async (payment) => {
    // An in-flight GET would overwrite this payment with an older state.
    await queryClient.cancelQueries({ queryKey: getPaymentKey(payment.id) });
    queryClient.setQueryData(getPaymentKey(payment.id), payment);
  };

  const query = useApiQuery(getPaymentKey(paymentId), (api) => getPayment(api, paymentId), {
    enabled: Boolean(paymentId),
    initialData: initialPayment ?? undefined,
    // `initialPayment` can come from the offline cache, so it is always refetched.
    initialDataUpdatedAt: 0,
    gcTime: 0,
    meta: { persist: 'never' },
    refetchInterval: ({ state }) => (
      state.data?.pending || state.dataUpdatedAt < responseLostAt ? POLL_INTERVAL : false
    ),
  });

  useSocketEvent('payment:updated', ({ payment }) => {
    if (payment.id === paymentId) cachePayment(payment);
  });

  const confirmation = useApiMutation((api) => confirmPayment(api, paymentId), {
    onSuccess: cachePayment,
    onError: (error) => {
      if (error.body.payment) cachePayment(error.body.payment);
      else if (isAmbiguousError(error)) setResponseLostAt(Date.now());
      return true;
    },
  });

  const { error } = confirmation;
  const isRejected = error && !error.body.payment && !isAmbiguousError(error);
  return {
    payment: query.data,
    paymentState: getPaymentState(query.data, query.dataUpdatedAt < responseLostAt),
    /** The error of the last confirm request, if the server rejected it before any charge. */
    confirmError: isRejected ? error : null,
    /** Whether the last confirm request ended without a response. */
    wasInterrupted: Boolean(error) && isAmbiguousError(error),
    isSubmitting: confirmation.isPending,
    submitPayment: () => confirmation.mutate(),
    refetchPayment: () => query.refetch(),
  };
}
