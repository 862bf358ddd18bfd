import {
  CLUB_TYPES, CONDITIONS, FLEXES, HANDS, LISTING_SORTS,
} from '@teeward/rules/shop/labels';
import {
  Button, Column, Row, Sheet,
} from '../../design-system';
import useSchemaForm from '../../hooks/useSchemaForm';
import { toAmountText } from '../../utils/text';
import AmountField from '../form/AmountField';
import ChoiceField from '../form/ChoiceField';
import { createFilterSchema, includesClubs, NO_FILTERS } from './listingFilters';

const { newest: DEFAULT_SORT_TITLE, ...PRICE_SORTS } = LISTING_SORTS;

export default function ListingFilterSheet({
  filters, currency, onApply, onClose,
}) {
  const form = useSchemaForm(createFilterSchema(currency), {
    ...filters,
    minPriceMinor: toAmountText(filters.minPriceMinor, currency),
    maxPriceMinor: toAmountText(filters.maxPriceMinor, currency),
  });
  const applyFilters = (nextFilters) => {
    onApply(nextFilters);
    onClose();
  };

  return (
    <Sheet title="Filter and sort" onClose={onClose}>
      <Column gap="sm">
        <ChoiceField form={form} name="sort" label="Sort by" anyTitle={DEFAULT_SORT_TITLE} options={PRICE_SORTS} />
        <Row gap="md" align="flex-start">
          <AmountField grow form={form} name="minPriceMinor" label="Lowest price" currency={currency} />
          <AmountField grow form={form} name="maxPriceMinor" label="Highest price" currency={currency} />
        </Row>
        <ChoiceField form={form} name="condition" label="Condition" anyTitle="Any" options={CONDITIONS} />
        {includesClubs(filters.category) && (
          <>
            <ChoiceField form={form} name="clubType" label="Club type" anyTitle="Any" options={CLUB_TYPES} />
            <ChoiceField form={form} name="hand" label="Hand" anyTitle="Any" options={HANDS} />
            <ChoiceField form={form} name="flex" label="Flex" anyTitle="Any" options={FLEXES} />
          </>
        )}
      </Column>
      <Row gap="md">
        <Button grow variant="secondary" title="Reset" onPress={() => applyFilters({ ...NO_FILTERS, category: filters.category })} />
        <Button grow title="Show results" onPress={form.handleSubmit(applyFilters)} />
      </Row>
    </Sheet>
  );
}
