import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CATEGORIES } from '@teeward/rules/shop/labels';
import {
  Chip, ChipGroup, Column, IconButton, Row, spacing,
} from '../../design-system';
import useAbout from '../../hooks/useAbout';
import DebouncedSearch from '../form/DebouncedSearch';
import { applyCategory, listActiveFilters } from './listingFilters';
import ListingFilterSheet from './ListingFilterSheet';

export default function ListingSearchBar({ filters, onChangeFilters, onSearch }) {
  const { currency } = useAbout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeFilters = listActiveFilters(filters, currency);

  return (
    <Column style={styles.container}>
      <Row style={styles.searchRow}>
        <DebouncedSearch label="Search clubs, apparel, brands" placeholder="Search gear or brands" onSearch={onSearch} style={styles.input} />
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
