import { useDevice } from '../context/DeviceContext';
import useAbout from './useAbout';
import useMe from './useMe';

/** Returns a function that opens the share sheet with a link to the signed-in user's profile. */
export default function useShareProfile() {
  const { share } = useDevice();
  const profileUrl = `${useAbout().publicUrl}/share/golfers/${useMe().id}`;
  return () => share.shareText(`Connect with me on Teeward: ${profileUrl}`);
}
