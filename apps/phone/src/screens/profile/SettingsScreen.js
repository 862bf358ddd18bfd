import { useState } from 'react';
import Body from '../../components/layout/Body';
import ConfirmSheet from '../../components/layout/ConfirmSheet';
import Screen from '../../components/layout/Screen';
import MenuSection from '../../components/profile/MenuSection';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import { ChipGroup, Column, Text } from '../../design-system';
import useMe from '../../hooks/useMe';

const THEME_LABELS = { system: 'Automatic', light: 'Light', dark: 'Dark' };

const PREFERENCE_ITEMS = [
  { icon: 'notifications-outline', title: 'Notifications', screen: 'NotificationSettings' },
  { icon: 'ban-outline', title: 'Blocked golfers', screen: 'BlockedGolfers' },
];

const HELP_ITEMS = [
  { icon: 'help-buoy-outline', title: 'Support', screen: 'Support' },
  { icon: 'document-text-outline', title: 'Terms', screen: 'Terms' },
  { icon: 'shield-checkmark-outline', title: 'Privacy', screen: 'Privacy' },
  { icon: 'information-circle-outline', title: 'About', screen: 'About' },
];

export default function SettingsScreen() {
  const { session } = useAuth();
  const { preference, savePreference } = useTheme();
  const { email } = useMe();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  const accountItems = [
    { icon: 'key-outline', title: 'Change password', screen: 'ChangePassword' },
    {
      icon: 'log-out-outline', title: 'Sign out', subtitle: email, onPress: () => setIsSignOutVisible(true),
    },
    {
      icon: 'trash-outline', tone: 'danger', title: 'Delete account', screen: 'DeleteAccount',
    },
  ];

  return (
    <Screen title="Settings">
      <Body gap="xl">
        <Column gap="xs">
          <Text variant="overline" color="muted" role="heading">Theme</Text>
          <ChipGroup label="Theme" options={THEME_LABELS} value={preference} onChange={savePreference} />
        </Column>
        <MenuSection title="Preferences" items={PREFERENCE_ITEMS} />
        <MenuSection title="Help and legal" items={HELP_ITEMS} />
        <MenuSection title="Account" items={accountItems} />
      </Body>
      <ConfirmSheet
        visible={isSignOutVisible}
        title="Sign out?"
        body="This phone will forget your saved lists and tee-time reminders. Your rounds, chats and orders stay in your account."
        action={{ title: 'Sign out', requiresNetwork: false, onPress: session.signOut }}
        onClose={() => setIsSignOutVisible(false)}
      />
    </Screen>
  );
}
