import { useState } from 'react';
import useConnectionCheck from '../hooks/useConnectionCheck';
import Button from './Button';
import Column from './Column';
import Notice from './Notice';
import Row from './Row';

/** The retry prompt of a sheet, whose backdrop covers the screen's Offline banner. */
export default function SheetOfflineNotice() {
  const checkConnection = useConnectionCheck();
  const [hasCheckFailed, setHasCheckFailed] = useState(false);
  const retryConnection = async () => setHasCheckFailed(!await checkConnection());
  return (
    <Row role="status" gap="md">
      <Column grow>
        <Notice tone="warning" icon="cloud-offline-outline">
          {hasCheckFailed ? 'Still no connection.' : "You're offline."}
        </Notice>
      </Column>
      <Button small variant="link" title="Retry" label="Retry connection" onPress={retryConnection} />
    </Row>
  );
}
