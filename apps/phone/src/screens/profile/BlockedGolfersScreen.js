import { useState } from 'react';
import PagedList from '../../components/layout/PagedList';
import Screen from '../../components/layout/Screen';
import UnblockSheet from '../../components/safety/UnblockSheet';
import {
  Avatar, Button, Card, ListRow,
} from '../../design-system';
import usePagedQuery from '../../hooks/usePagedQuery';
import { BLOCKS_KEY, listBlocks } from '../../services/safetyService';

export default function BlockedGolfersScreen() {
  const query = usePagedQuery(BLOCKS_KEY, 'blocks', listBlocks);
  const [selectedGolfer, setSelectedGolfer] = useState(null);

  const renderBlock = ({ item: { user } }) => (
    <Card>
      <ListRow
        leading={<Avatar golfer={user} />}
        title={user.displayName}
        trailing={(
          <Button
            small
            variant="soft"
            title="Unblock"
            label={`Unblock ${user.displayName}`}
            requiresNetwork
            onPress={() => setSelectedGolfer(user)}
          />
        )}
      />
    </Card>
  );

  return (
    <Screen title="Blocked golfers">
      <PagedList
        query={query}
        renderItem={renderBlock}
        empty={{
          icon: 'shield-checkmark-outline',
          title: "You haven't blocked anyone",
          body: "To block a golfer, open the menu on their profile. You'll be hidden from each other everywhere.",
        }}
      />
      {selectedGolfer && (
        <UnblockSheet golfer={selectedGolfer} onClose={() => setSelectedGolfer(null)} />
      )}
    </Screen>
  );
}
