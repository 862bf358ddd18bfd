import { disputeReplySchema } from '@teeward/rules/shop/orderSchemas';
import TextField from '../../components/form/TextField';
import DisputeCard from '../../components/orders/DisputeCard';
import DisputeForm from '../../components/orders/DisputeForm';
import OrderScreenLayout from '../../components/orders/OrderScreenLayout';
import useSchemaForm from '../../hooks/useSchemaForm';

export default function DisputeReplyScreen({ route: { params: { orderId } } }) {
  const form = useSchemaForm(disputeReplySchema, { reply: '', photos: [] });
  return (
    <OrderScreenLayout isModal title="Reply" orderId={orderId}>
      {({ disputes = [] }) => (
        <DisputeForm orderId={orderId} path="dispute-reply" form={form} submitTitle="Send reply">
          {disputes.length > 0 && <DisputeCard dispute={disputes.at(-1)} viewerRole="seller" />}
          <TextField multiline form={form} name="reply" label="Your side" hint="You can reply once. The buyer and Teeward will read it." />
        </DisputeForm>
      )}
    </OrderScreenLayout>
  );
}
