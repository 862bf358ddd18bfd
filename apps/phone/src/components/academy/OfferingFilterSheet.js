import { z } from 'zod';
import { optional } from '@teeward/rules/fields';
import { radiusKm } from '@teeward/rules/golfers/schemas';
import { typedAmount } from '@teeward/rules/money/amounts';
import { Button, Row, Sheet } from '../../design-system';
import useAbout from '../../hooks/useAbout';
import useSchemaForm from '../../hooks/useSchemaForm';
import { toAmountText } from '../../utils/text';
import AmountField from '../form/AmountField';
import RadiusField from '../form/RadiusField';

export default function OfferingFilterSheet({
  filters, defaults, onApply, onClose,
}) {
  const { currency } = useAbout();
  const schema = z.object({ radiusKm, maxPriceMinor: optional(typedAmount(currency)) });
  const form = useSchemaForm(schema, {
    radiusKm: filters.radiusKm,
    maxPriceMinor: toAmountText(filters.maxPriceMinor, currency),
  });
  const applyFilters = (values) => { onApply(values); onClose(); };

  return (
    <Sheet title="Filters" onClose={onClose}>
      <RadiusField form={form} label="Distance" />
      <AmountField form={form} name="maxPriceMinor" label="Highest price" currency={currency} placeholder="Any" hint="Type 0 to see only what's free." />
      <Row gap="md">
        <Button grow variant="secondary" title="Reset" onPress={() => applyFilters(defaults)} />
        <Button grow title="Show lessons" onPress={form.handleSubmit(applyFilters)} />
      </Row>
    </Sheet>
  );
}
