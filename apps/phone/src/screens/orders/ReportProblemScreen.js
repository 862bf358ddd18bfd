import { DISPUTE_REASONS } from '@teeward/rules/shop/labels';
import { disputeSchema } from '@teeward/rules/shop/orderSchemas';
import ChoiceField from '../../components/form/ChoiceField';
import TextField from '../../components/form/TextField';
import DisputeForm from '../../components/orders/DisputeForm';
import ItemSummary from '../../components/orders/ItemSummary';
import OrderScreenLayout from '../../components/orders/OrderScreenLayout';
import { Card, Notice } from '../../design-system';
import useSchemaForm from '../../hooks/useSchemaForm';

export default function ReportProblemScreen({ route: { params: { orderId } } }) {
  const form = useSchemaForm(disputeSchema, { reason: null, description: '', photos: [] });
  return (
    <OrderScreenLayout isModal title="Report a problem" orderId={orderId}>
      {(order) => (
        <DisputeForm orderId={orderId} path="dispute" form={form} submitTitle="Send report">
          <Card><ItemSummary order={order} /></Card>
          <Notice icon="shield-checkmark">
            We hold your money while the report is open. If the seller doesn&apos;t put it right,
            Teeward decides.
          </Notice>
          <ChoiceField form={form} name="reason" label="What went wrong?" options={DISPUTE_REASONS} />
          <TextField multiline form={form} name="description" label="Tell us what happened" hint="The seller and Teeward will read this." />
        </DisputeForm>
      )}
    </OrderScreenLayout>
  );
}
