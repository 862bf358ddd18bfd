import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { NOTIFICATION_KINDS } from '@teeward/rules/notifications/kinds';
import { Toggle } from '../../design-system';
import useApiMutation from '../../hooks/useApiMutation';
import { NOTIFICATION_SWITCHES_KEY, updateNotificationSwitches } from '../../services/notificationsService';

/** Saves on every change. It shows the requested value meanwhile, and reverts on an error. */
export default function NotificationSwitch({ kind, savedValue }) {
  const queryClient = useQueryClient();
  const [requestedValue, setRequestedValue] = useState(savedValue);
  const update = useApiMutation(updateNotificationSwitches, {
    invalidates: [NOTIFICATION_SWITCHES_KEY],
    onSuccess: (_response, changes) => queryClient.setQueryData(
      NOTIFICATION_SWITCHES_KEY,
      (switches) => ({ ...switches, ...changes }),
    ),
  });

  const saveValue = (value) => {
    if (update.isPending) return;
    setRequestedValue(value);
    update.mutate({ [kind]: value });
  };

  return (
    <Toggle
      label={NOTIFICATION_KINDS[kind].label}
      value={update.isPending ? requestedValue : savedValue}
      onChange={saveValue}
      requiresNetwork
    />
  );
}
