import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { Button, Card, ListRow } from '../../design-system';

/** Shown while the notification permission is missing. After a denial it links to the settings. */
export default function PermissionCard() {
  const { links, notifications } = useDevice();
  const [isDenied, setIsDenied] = useState(false);
  // A query refetches when the app returns to the foreground from the system settings.
  const { data: isAllowed = true, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.isAllowed(),
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: 'never' },
  });
  if (isAllowed) return null;

  const requestPermission = async () => {
    setIsDenied(!await notifications.requestPermission());
    await refetch();
  };

  return (
    <Card>
      <ListRow
        icon="notifications-off-outline"
        tone="warning"
        title="Alerts are off on this phone"
        subtitle="You still get e-mails, but no banners or tee-time reminders."
      />
      {isDenied
        ? <Button variant="soft" title="Open phone settings" onPress={() => links.openSettings()} />
        : <Button variant="soft" title="Allow alerts" onPress={requestPermission} />}
    </Card>
  );
}
