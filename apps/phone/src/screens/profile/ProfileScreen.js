import Body from '../../components/layout/Body';
import Screen from '../../components/layout/Screen';
import ProfileMenu from '../../components/profile/ProfileMenu';
import ProfileSummary from '../../components/profile/ProfileSummary';
import { useDevice } from '../../context/DeviceContext';
import { IconButton } from '../../design-system';
import useAbout from '../../hooks/useAbout';
import { useProfileQuery } from '../../hooks/useMe';

export default function ProfileScreen() {
  const { share } = useDevice();
  const { publicUrl } = useAbout();
  const query = useProfileQuery();
  const me = query.data;
  const shareProfile = () => share.shareText(`Connect with me on Teeward: ${publicUrl}/share/golfers/${me.id}`);

  return (
    <Screen title="Profile" actions={<IconButton icon="share-outline" label="Share your profile" onPress={shareProfile} />}>
      <Body query={query} gap="xl">
        <ProfileSummary me={me} />
        <ProfileMenu me={me} />
      </Body>
    </Screen>
  );
}
