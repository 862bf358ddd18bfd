import {
  createContext, useContext, useEffect, useMemo, useSyncExternalStore,
} from 'react';
import createApi from '../services/api';
import createSession from '../services/session';
import { useDevice } from './DeviceContext';
import { useServer } from './ServerContext';

const AuthContext = createContext(null);

/** Returns `{ api, session, accountId }`. `accountId` is null while signed out. */
export const useAuth = () => useContext(AuthContext);

export function AuthProvider({ children }) {
  const { keychain } = useDevice();
  const { http } = useServer();
  const session = useMemo(() => createSession(http, keychain), [http, keychain]);
  const accountId = useSyncExternalStore(
    session.subscribe,
    () => session.getCredentials() && session.getCredentials().accountId,
  );
  const auth = useMemo(
    () => ({ session, accountId, api: createApi(http, session) }),
    [accountId, http, session],
  );

  useEffect(() => { session.loadCredentials(); }, [session]);

  // The key resets all descendant state when the account changes.
  return accountId === undefined
    ? null
    : <AuthContext key={accountId} value={auth}>{children}</AuthContext>;
}
