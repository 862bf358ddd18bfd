import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useAuth } from '../context/AuthContext';
import { useDevice } from '../context/DeviceContext';
import { useToast } from '../context/ToastContext';
import useStableCallback from './useStableCallback';

/** The query key prefix that matches every query. */
export const ALL_QUERIES = [];

/**
 * `mutate(input)` calls `sendRequest(api, input)` and ignores calls while a request is in flight.
 * Field errors are set on `form`; other errors show a toast, with Retry if they are retryable.
 *
 * @param {object} [options]
 * @param {Array<Array>} [options.invalidates] query keys to invalidate after success or failure
 * @param {Function} [options.onSuccess] receives the result and the input
 * @param {Function} [options.onError] returns true to suppress the default error display
 */
export default function useApiMutation(sendRequest, {
  invalidates = [], form, onSuccess, onError,
} = {}) {
  const { api } = useAuth();
  const { haptics } = useDevice();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const isInFlight = useRef(false);
  const dismissErrorToast = useRef(null);

  // Retry resends the failed input, so an edit to `form` or a newer request dismisses it.
  useEffect(() => form?.watch(() => dismissErrorToast.current?.()).unsubscribe, [form]);

  const showError = (error, input) => {
    haptics.playWarning();
    if (onError?.(error, input) === true) return;
    const fieldErrors = Object.entries(error.fields)
      .filter(([name]) => form && name in form.getValues());
    fieldErrors.forEach(([name, message]) => {
      form.setError(name, { message }, { shouldFocus: true });
    });
    if (fieldErrors.length > 0) return;
    const action = error.retryable ? { title: 'Retry', onPress: () => mutate(input) } : undefined;
    dismissErrorToast.current = showToast(error.message, { isError: true, action });
  };

  const mutation = useMutation({
    mutationFn: (input) => sendRequest(api, input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: showError,
    onSettled: () => {
      isInFlight.current = false;
      invalidates.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
    },
  });

  const mutate = useStableCallback((input) => {
    if (isInFlight.current) return;
    isInFlight.current = true;
    dismissErrorToast.current?.();
    mutation.mutate(input);
  });

  return { mutate, isPending: mutation.isPending, error: mutation.error };
}
