import { useState } from 'react';
import { ListRow, Sheet } from '../../design-system';
import useCopyText from '../../hooks/useCopyText';
import ReportSheet from '../safety/ReportSheet';

/** The actions for one message, visible while mounted. */
export default function MessageMenu({ message, isMine, onClose }) {
  const copyText = useCopyText();
  const [isReporting, setIsReporting] = useState(false);
  if (isReporting) return <ReportSheet target={{ type: 'message', id: message.id }} onClose={onClose} />;

  const copyMessage = () => {
    copyText('Message', message.text);
    onClose();
  };
  return (
    <Sheet title="Message options" onClose={onClose}>
      {message.text ? <ListRow icon="copy-outline" title="Copy text" chevron={false} onPress={copyMessage} /> : null}
      {!isMine && <ListRow icon="flag-outline" title="Report this message" chevron={false} onPress={() => setIsReporting(true)} />}
    </Sheet>
  );
}
