import { useAuth } from '../../context/AuthContext';
import { useToast } from '../../context/ToastContext';
import useApiMutation from '../../hooks/useApiMutation';

/** A `useApiMutation` whose response contains credentials, which start the session. */
export default function useSignInMutation(sendRequest, options) {
  const { session } = useAuth();
  const showToast = useToast();
  const showKeychainError = () => showToast("This phone couldn't save your sign-in. Please sign in again.", { isError: true });
  return useApiMutation(sendRequest, {
    ...options,
    onSuccess: (credentials) => session.saveCredentials(credentials).catch(showKeychainError),
  });
}
