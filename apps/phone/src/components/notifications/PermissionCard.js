import { useState } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { Button, Card, ListRow } from '../../design-system';
import useExternalApps from '../../hooks/useExternalApps';
import useNotificationPermission from '../../hooks/useNotificationPermission';

/** Shown while the notification permission is missing. After a denial it links to the settings. */
export default function PermissionCard() {
  const { notifications } = useDevice();
  const { openSettings } = useExternalApps();
  const [isDenied, setIsDenied] = useState(false);
  const { data: isAllowed = true, refetch } = useNotificationPermission();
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
        ? <Button variant="soft" title="Open phone settings" onPress={openSettings} />
        : <Button variant="soft" title="Allow alerts" onPress={requestPermission} />}
    </Card>
  );
}
