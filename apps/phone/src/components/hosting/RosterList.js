import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column, SearchInput, spacing, Text,
} from '../../design-system';
import PagedList from '../layout/PagedList';
import buildRosterItems from './buildRosterItems';
import RemovePlayerSheet from './RemovePlayerSheet';
import RosterRow, { GuestRow } from './RosterRow';

const MIN_SEARCHABLE_COUNT = 12;
const NO_PLAYERS = { icon: 'people-outline', title: 'No players yet', body: 'Everyone who joins will be listed here.' };
const NO_MATCHES = {
  icon: 'search', tone: 'neutral', title: 'No player by that name', body: 'Check the spelling, or clear the search.',
};

const getItemType = ({ type }) => type;

/** The roster of a loaded `query`, grouped by state. `children` render as the list header. */
export default function RosterList({ query, children }) {
  const [searchText, setSearchText] = useState('');
  const [entryToRemove, setEntryToRemove] = useState(null);
  const { event, roster } = query.data;
  const isSearchable = roster.golfers.length >= MIN_SEARCHABLE_COUNT || searchText !== '';

  const renderItem = ({ item }) => {
    if (item.type === 'heading') return <Text variant="overline" color="muted" role="heading" style={styles.heading}>{item.title}</Text>;
    if (item.type === 'guest') return <GuestRow name={item.name} />;
    return <RosterRow event={event} entry={item.entry} onRemove={setEntryToRemove} />;
  };

  return (
    <>
      <PagedList
        query={query}
        data={buildRosterItems(roster, searchText)}
        renderItem={renderItem}
        getItemType={getItemType}
        empty={searchText ? NO_MATCHES : NO_PLAYERS}
        ListHeaderComponent={(
          <Column gap="md" style={styles.header}>
            {children}
            {isSearchable && <SearchInput label="Search players" value={searchText} onChangeText={setSearchText} />}
          </Column>
        )}
      />
      {entryToRemove && (
        <RemovePlayerSheet
          event={event}
          entry={entryToRemove}
          onClose={() => setEntryToRemove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  heading: { paddingTop: spacing.sm },
});
