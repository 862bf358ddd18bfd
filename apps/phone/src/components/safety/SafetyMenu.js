import { useState } from 'react';
import { REPORT_TARGETS } from '@teeward/rules/safety/labels';
import { IconButton } from '../../design-system';
import useMe from '../../hooks/useMe';
import MenuSheet from '../layout/MenuSheet';
import BlockSheet from './BlockSheet';
import ReportSheet from './ReportSheet';

/**
 * The overflow menu for a user or their content: `items`, then Report for `target` (default: the
 * user) and Block for `golfer`.
 */
export default function SafetyMenu({
  golfer, target = { type: 'user', id: golfer.id }, items = [], ...props
}) {
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isOwnContent = golfer.id === useMe().id;
  const entries = [
    ...items,
    !isOwnContent && { icon: 'flag-outline', title: `Report this ${REPORT_TARGETS[target.type]}`, onPress: () => setOpenSheet('report') },
    !isOwnContent && {
      icon: 'ban-outline', tone: 'danger', title: `Block ${golfer.displayName}`, onPress: () => setOpenSheet('block'),
    },
  ].filter(Boolean);
  if (entries.length === 0) return null;

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setOpenSheet('menu')} {...props} />
      <MenuSheet visible={openSheet === 'menu'} title="More" items={entries} onClose={closeSheet} />
      {openSheet === 'report' && <ReportSheet target={target} onClose={closeSheet} />}
      {openSheet === 'block' && <BlockSheet golfer={golfer} onClose={closeSheet} />}
    </>
  );
}
