import { View } from 'react-native';
import { formatMoney } from '@teeward/rules/money/format';
import {
  Card, Column, Icon, makeStyles, radii, Row, spacing, Text,
} from '../../design-system';
import { formatDate, formatTime } from '../../utils/dates';
import { joinWithDots } from '../../utils/text';

const ACTOR_LABELS = {
  buyer: 'Buyer', seller: 'Seller', admin: 'Teeward', system: 'Automatic',
};

const UPCOMING_LABELS = {
  pending_payment: ['Payment', 'Shipping', 'Delivery'], paid: ['Shipping', 'Delivery'], shipped: ['Delivery'],
};

const buildSteps = (order) => [
  ...order.timeline.map((step, index) => ({
    key: index,
    isDone: true,
    label: step.action === 'pay' ? `Paid ${formatMoney(order.totalMinor, order.currency)}` : step.label,
    detail: joinWithDots(formatDate(step.at), formatTime(step.at), step.by === order.role ? 'You' : ACTOR_LABELS[step.by]),
    note: step.note,
  })),
  ...(UPCOMING_LABELS[order.status] ?? []).map((label) => ({ key: label, label, isDone: false })),
];

export default function OrderTimeline({ order }) {
  const styles = useStyles();
  const steps = buildSteps(order);
  return (
    <Card gap="none" role="list" aria-label="Timeline">
      {steps.map((step, index) => {
        const nextStep = steps[index + 1];
        return (
          <Row key={step.key} role="listitem" gap="md" align="stretch">
            <Column align="center">
              <View style={[styles.marker, step.isDone && styles.done]}>
                {step.isDone && <Icon name="checkmark" size={14} color="onPrimary" />}
              </View>
              {nextStep && <View style={[styles.connector, nextStep.isDone && styles.done]} />}
            </Column>
            <Column grow style={nextStep && styles.spaced}>
              <Text variant="strong" color={step.isDone ? 'text' : 'muted'}>{step.label}</Text>
              {step.detail ? <Text variant="small" color="muted">{step.detail}</Text> : null}
              {step.note ? <Text variant="small">{step.note}</Text> : null}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  marker: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.fieldLine,
    borderRadius: radii.round,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.line },
  done: { borderColor: colors.primary, backgroundColor: colors.primary },
  spaced: { paddingBottom: spacing.md },
}));
