import { useIsRestoring } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import Body from '../components/layout/Body';
import QueryFallback from '../components/layout/QueryFallback';
import Screen from '../components/layout/Screen';
import { useAuth } from '../context/AuthContext';
import { SocketProvider } from '../context/SocketContext';
import { useAboutQuery } from '../hooks/useAbout';
import { useProfileQuery } from '../hooks/useMe';
import { areas, areaScreens } from './areas';
import { legalScreens, onboardingScreens, signedOutScreens } from './areas/signedOut';
import ScreenStack from './ScreenStack';

const SIGNED_OUT_SCREENS = [...signedOutScreens, ...legalScreens];
const ONBOARDING_SCREENS = [...onboardingScreens, ...legalScreens];
const SIGNED_IN_SCREENS = [{ name: 'Home', load: () => require('./HomeTabs') }, ...areaScreens, ...legalScreens];

// Listeners render outside every screen, so an error in one would otherwise unmount the app.
const listeners = Object.entries(areas).map(([name, { Listener }]) => (
  Listener && <ErrorBoundary key={name} fallback={null}><Listener /></ErrorBoundary>
));

function SignedInNavigator({ linking }) {
  const isRestoringCache = useIsRestoring();
  const profile = useProfileQuery();
  const unloadedQuery = [profile, useAboutQuery()].find(({ data }) => data === undefined);
  if (isRestoringCache) return <Screen header={null} />;
  if (unloadedQuery) {
    return (
      <Screen header={null}>
        <Body centered><QueryFallback query={unloadedQuery} /></Body>
      </Screen>
    );
  }
  if (profile.data === null) return <ScreenStack screens={ONBOARDING_SCREENS} />;
  return (
    <SocketProvider>
      <ScreenStack screens={SIGNED_IN_SCREENS} linking={linking}>{listeners}</ScreenStack>
    </SocketProvider>
  );
}

export default function RootNavigator({ linking }) {
  const { accountId } = useAuth();
  return accountId
    ? <SignedInNavigator linking={linking} />
    : <ScreenStack screens={SIGNED_OUT_SCREENS} />;
}
