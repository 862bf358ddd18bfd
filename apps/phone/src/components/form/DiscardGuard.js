import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmSheet from '../layout/ConfirmSheet';

/**
 * Asks for confirmation before leaving a screen while `isDirty`. The screen sets
 * `isSavedRef.current` to true before it navigates away after a save.
 */
export default function DiscardGuard({ isDirty, isSavedRef }) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(isDirty, ({ data: { action } }) => (
    isSavedRef.current ? navigation.dispatch(action) : setPendingAction(action)
  ));
  return (
    <ConfirmSheet
      visible={pendingAction !== null}
      title="Discard your changes?"
      body="What you entered here hasn't been saved."
      cancelTitle="Keep editing"
      action={{
        title: 'Discard', variant: 'danger', requiresNetwork: false, onPress: () => { setPendingAction(null); navigation.dispatch(pendingAction); },
      }}
      onClose={() => setPendingAction(null)}
    />
  );
}
