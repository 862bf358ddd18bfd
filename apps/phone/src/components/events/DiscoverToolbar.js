import { EVENT_TYPES } from '@teeward/rules/events/labels';
import { useState } from 'react';
import {
  ChipGroup, Column, IconButton, Row,
} from '../../design-system';
import DebouncedSearch from '../form/DebouncedSearch';
import EventFilterSheet, { countActiveFilters } from './EventFilterSheet';

/** `onChange` receives only the fields of `criteria` that changed. */
export default function DiscoverToolbar({
  criteria, onChange, isMapShown, onToggleMap,
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterCount = countActiveFilters(criteria);
  return (
    <Column gap="xs">
      <Row>
        <Column grow>
          <DebouncedSearch label="Search events" placeholder="Title or venue" initialText={criteria.q} onSearch={(q) => onChange({ q })} />
        </Column>
        <IconButton
          boxed
          icon="options-outline"
          label={filterCount > 0 ? `Filters, ${filterCount} on` : 'Filters'}
          count={filterCount}
          onPress={() => setIsSheetOpen(true)}
        />
        <IconButton boxed icon={isMapShown ? 'list' : 'map-outline'} label={isMapShown ? 'Show list' : 'Show map'} onPress={onToggleMap} />
      </Row>
      <ChipGroup scroll label="Type of event" anyTitle="All" options={EVENT_TYPES} value={criteria.type} onChange={(type) => onChange({ type })} />
      {isSheetOpen && (
        <EventFilterSheet
          filters={criteria}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
