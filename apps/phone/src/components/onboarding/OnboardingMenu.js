import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAuth } from '../../context/AuthContext';
import { IconButton } from '../../design-system';
import MenuSheet from '../layout/MenuSheet';

/** The account actions that must be reachable before a profile exists. */
export default function OnboardingMenu() {
  const navigation = useNavigation();
  const { session } = useAuth();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Account options" onPress={() => setIsSheetOpen(true)} />
      <MenuSheet
        visible={isSheetOpen}
        title="Your account"
        items={[
          { icon: 'log-out-outline', title: 'Sign out', onPress: session.signOut },
          {
            icon: 'trash-outline', tone: 'danger', title: 'Delete account', onPress: () => navigation.navigate('DeleteAccount'),
          },
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
