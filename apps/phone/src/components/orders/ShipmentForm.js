import { useRef } from 'react';
import { addressLines } from '@teeward/rules/shop/addresses';
import { shipmentSchema } from '@teeward/rules/shop/orderSchemas';
import { useDevice } from '../../context/DeviceContext';
import { Button, Card, Row } from '../../design-system';
import useCopyText from '../../hooks/useCopyText';
import useExternalApps from '../../hooks/useExternalApps';
import { useOrderAction } from './useOrders';
import useSchemaForm from '../../hooks/useSchemaForm';
import DiscardGuard from '../form/DiscardGuard';
import ActionBar from '../layout/ActionBar';
import Body from '../layout/Body';
import AddressCard from './AddressCard';
import ItemSummary from './ItemSummary';
import ShipmentFields from './ShipmentFields';

/** Ships `order`, or corrects its tracking. `header` renders above the item. */
export default function ShipmentForm({
  order, defaultCarrier = '', header, onSkip, onSaved,
}) {
  const { haptics } = useDevice();
  const { shareText } = useExternalApps();
  const copyText = useCopyText();
  const isSavedRef = useRef(false);
  const form = useSchemaForm(shipmentSchema, {
    carrier: order.carrier ?? defaultCarrier, trackingNo: order.trackingNo ?? '',
  });
  const shipment = useOrderAction(order.id, 'ship', {
    form,
    onSuccess: (shippedOrder) => {
      isSavedRef.current = true;
      haptics.playSuccess();
      onSaved(shippedOrder);
    },
  });
  const addressText = addressLines(order).join('\n');
  const isCorrection = order.actions.includes('correctTracking');
  const canSave = isCorrection || order.actions.includes('ship');

  return (
    <>
      <Body>
        {header}
        <Card><ItemSummary order={order} /></Card>
        <AddressCard title="Ship to" address={order}>
          <Row>
            <Button small grow variant="soft" icon="copy-outline" title="Copy" label="Copy address" onPress={() => copyText('Address', addressText)} />
            <Button small grow variant="soft" icon="share-outline" title="Share" label="Share address" onPress={() => shareText(addressText)} />
          </Row>
        </AddressCard>
        <ShipmentFields form={form} />
      </Body>
      <ActionBar
        note={canSave ? null : `Don't ship this order. ${order.next.text}`}
        secondary={onSkip && { title: 'Skip', disabled: shipment.isPending, onPress: onSkip }}
        action={{
          title: isCorrection ? 'Save tracking' : 'Mark shipped',
          requiresNetwork: true,
          disabled: !canSave,
          busy: shipment.isPending,
          onPress: form.handleSubmit(shipment.mutate),
        }}
      />
      <DiscardGuard isDirty={form.formState.isDirty} isSavedRef={isSavedRef} />
    </>
  );
}
