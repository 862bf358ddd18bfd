import useAbout from './useAbout';
import useExternalApps from './useExternalApps';
import useMe from './useMe';

/** Returns a function that opens the share sheet with a link to the signed-in user's profile. */
export default function useShareProfile() {
  const { shareText } = useExternalApps();
  const profileUrl = `${useAbout().publicUrl}/share/golfers/${useMe().id}`;
  return () => shareText(`Connect with me on Teeward: ${profileUrl}`);
}
