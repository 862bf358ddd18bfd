import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { CATEGORIES } from '@teeward/rules/shop/labels';
import {
  Chip, ChipGroup, Column, IconButton, Row, SearchInput, spacing,
} from '../../design-system';
import useAbout from '../../hooks/useAbout';
import { applyCategory, listActiveFilters } from './listingFilters';
import ListingFilterSheet from './ListingFilterSheet';

const SEARCH_DEBOUNCE_MS = 200;

/** Holds the search text itself, so that a keystroke does not re-render the grid. */
export default function ListingSearchBar({ filters, onChangeFilters, onSearch }) {
  const { currency } = useAbout();
  const [text, setText] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const debouncedSearch = useDebouncedCallback(onSearch, SEARCH_DEBOUNCE_MS);
  const activeFilters = listActiveFilters(filters, currency);

  const changeText = (nextText) => {
    setText(nextText);
    debouncedSearch(nextText.trim());
  };

  return (
    <Column style={styles.container}>
      <Row style={styles.searchRow}>
        <SearchInput label="Search clubs, apparel, brands" placeholder="Search gear or brands" value={text} onChangeText={changeText} style={styles.input} />
        <IconButton
          boxed
          icon="options-outline"
          label={activeFilters.length > 0 ? `Filter and sort, ${activeFilters.length} active` : 'Filter and sort'}
          count={activeFilters.length}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <ChipGroup
        scroll
        label="Category"
        anyTitle="All"
        options={CATEGORIES}
        value={filters.category}
        onChange={(category) => onChangeFilters(applyCategory(filters, category))}
      />
      {activeFilters.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" style={styles.chipScroller} contentContainerStyle={styles.chips}>
          {activeFilters.map(({ name, title }) => (
            <Chip
              key={name}
              role="button"
              icon="close"
              title={title}
              label={`Remove filter: ${title}`}
              onPress={() => onChangeFilters({ ...filters, [name]: null })}
            />
          ))}
        </ScrollView>
      )}
      {isSheetOpen && (
        <ListingFilterSheet
          filters={filters}
          currency={currency}
          onApply={onChangeFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  searchRow: { marginBottom: spacing.sm },
  input: { flex: 1 },
  chipScroller: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
