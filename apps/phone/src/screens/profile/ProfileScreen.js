import ActionBar from '../../components/layout/ActionBar';
import Body from '../../components/layout/Body';
import Screen from '../../components/layout/Screen';
import ProfileMenu from '../../components/profile/ProfileMenu';
import ProfileSummary from '../../components/profile/ProfileSummary';
import { IconButton } from '../../design-system';
import { useProfileQuery } from '../../hooks/useMe';
import useShareProfile from '../../hooks/useShareProfile';

export default function ProfileScreen({ navigation }) {
  const query = useProfileQuery();
  const me = query.data;
  const shareProfile = useShareProfile();

  return (
    <Screen
      title="Profile"
      actions={(
        <>
          <IconButton icon="share-outline" label="Share profile" onPress={shareProfile} />
          <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
        </>
      )}
    >
      <Body query={query} gap="xl">
        <ProfileSummary me={me} />
        <ProfileMenu me={me} />
      </Body>
      <ActionBar action={{ title: 'Edit profile', onPress: () => navigation.navigate('ProfileEditor') }} />
    </Screen>
  );
}
