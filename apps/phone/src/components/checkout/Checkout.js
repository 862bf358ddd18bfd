import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { formatMoney } from '@teeward/rules/money/format';
import { useDevice } from '../../context/DeviceContext';
import { Notice, Text } from '../../design-system';
import useExternalApps from '../../hooks/useExternalApps';
import useNotificationPrompt from '../../hooks/useNotificationPrompt';
import usePayment from './usePayment';
import useStableCallback from '../../hooks/useStableCallback';
import { formatTime } from '../../utils/dates';
import ActionBar from '../layout/ActionBar';
import Body from '../layout/Body';
import ConfirmSheet from '../layout/ConfirmSheet';
import Screen from '../layout/Screen';
import CheckoutError from './CheckoutError';
import CheckoutResult from './CheckoutResult';
import HoldNotice from './HoldNotice';
import PriceBreakdown from './PriceBreakdown';

/**
 * The checkout screen for orders, tickets and lessons: summary, pay sheet and every result.
 *
 * @param {object} props
 * @param {{ title, lines, totalMinor, currency, terms }} props.bill amounts and refund terms
 * @param {object | null} props.payment null until the order, join or booking has been created
 * @param {object} [props.actionBarProps] replaces the Pay action while payment is not possible
 * @param {Error} [props.createError] the RequestError from creating the purchase
 * @param {Function} [props.onRetryCreate] receives `createError` and sends that request again
 * @param {string} [props.heldUntil] when the hold expires
 * @param {string} [props.payBy] when the unpaid purchase is cancelled
 * @param {Function} props.onChange called whenever the purchase may have changed on the server
 * @param {{ title, body, action, children? }} props.confirmation the screen shown once paid
 * @param props.children the summary cards
 */
export default function Checkout({
  bill, payment: initialPayment, actionBarProps, createError, onRetryCreate, heldUntil, payBy,
  onChange, confirmation, children,
}) {
  const navigation = useNavigation();
  const promptForNotifications = useNotificationPrompt();
  const { haptics } = useDevice();
  const { openLink } = useExternalApps();
  const {
    payment, paymentState, confirmError, wasInterrupted, isSubmitting, submitPayment,
    refetchPayment,
  } = usePayment(initialPayment);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The declined screen is skipped for an attempt that failed before this screen opened.
  const [dismissedIntentId, setDismissedIntentId] = useState(
    initialPayment?.status === 'failed' ? initialPayment.providerIntentId : null,
  );

  const handlePaymentChange = useStableCallback(() => {
    setIsSheetOpen(false);
    if (paymentState === 'paid') haptics.playSuccess();
    if (paymentState === 'paid' || paymentState === 'pending') promptForNotifications();
    if (payment?.payUrl) openLink(payment.payUrl);
    onChange();
  });
  useEffect(() => {
    if (paymentState || confirmError) handlePaymentChange();
  }, [paymentState, confirmError, payment?.providerIntentId, handlePaymentChange]);

  const total = formatMoney(bill.totalMinor, bill.currency);
  const backAction = { title: 'Go back', onPress: () => navigation.goBack() };
  const receipt = (
    <PriceBreakdown {...bill} lines={[{ label: bill.title, minor: bill.totalMinor }]} />
  );
  const terms = <Notice icon="shield-checkmark">{bill.terms}</Notice>;

  if (paymentState === 'paid') {
    return <CheckoutResult icon="checkmark-circle" {...confirmation}>{confirmation.children ?? receipt}</CheckoutResult>;
  }
  if (paymentState === 'refunded') {
    return (
      <CheckoutResult
        icon="return-down-back"
        tone="warning"
        title={payment.refundOwed ? 'Refund on its way' : 'Refunded'}
        body={`${payment.refundReason} You get ${total} back.`}
        action={backAction}
      >
        {receipt}
      </CheckoutResult>
    );
  }
  if (paymentState === 'pending') {
    const payPageAction = { title: 'Open payment page', onPress: () => openLink(payment.payUrl) };
    return (
      <CheckoutResult
        icon="hourglass-outline"
        tone="warning"
        title="Payment pending"
        body="We're waiting to hear whether it went through. You can leave or close the app: we'll tell you either way, and you won't be charged twice."
        action={payment.payUrl ? payPageAction : backAction}
      >
        {receipt}
      </CheckoutResult>
    );
  }
  if (paymentState === 'unknown') {
    return (
      <CheckoutResult
        icon="cloud-offline-outline"
        tone="warning"
        title="Connection lost"
        body="We don't know yet whether your payment went through. We'll check as soon as we can, and you won't be charged twice."
        action={{ title: 'Check now', requiresNetwork: true, onPress: refetchPayment }}
      />
    );
  }
  if (confirmError) {
    return <CheckoutError error={confirmError} onRetry={submitPayment} backAction={backAction} />;
  }
  if (createError) {
    return <CheckoutError error={createError} onRetry={onRetryCreate} backAction={backAction} />;
  }
  if (paymentState === 'declined' && dismissedIntentId !== payment.providerIntentId) {
    return (
      <CheckoutResult
        icon="card-outline"
        tone="danger"
        title="Payment declined"
        body={`${payment.failureMessage} You haven't been charged.`}
        action={{
          title: 'Try again', requiresNetwork: true, busy: isSubmitting, onPress: submitPayment,
        }}
        secondary={{ title: 'Review', onPress: () => setDismissedIntentId(payment.providerIntentId) }}
      >
        <HoldNotice until={heldUntil} />
        {payBy ? <Text variant="small" color="muted" center>{`You can try again until ${formatTime(payBy)}, but once the hold ends someone else may buy it.`}</Text> : null}
      </CheckoutResult>
    );
  }

  return (
    <Screen title="Checkout">
      <Body>
        {wasInterrupted && (
          <Notice tone="danger">Your payment didn&apos;t reach us. Try again: you won&apos;t be charged twice.</Notice>
        )}
        {payment && <HoldNotice until={heldUntil} />}
        {children}
        <PriceBreakdown {...bill} />
        {terms}
      </Body>
      <ActionBar
        action={{
          title: `Pay ${total}`, requiresNetwork: true, busy: !payment, onPress: () => setIsSheetOpen(true),
        }}
        {...actionBarProps}
      />
      <ConfirmSheet
        visible={isSheetOpen}
        title="Confirm payment"
        action={{ title: `Confirm and pay ${total}`, busy: isSubmitting, onPress: submitPayment }}
        onClose={() => setIsSheetOpen(false)}
      >
        {receipt}
        {terms}
      </ConfirmSheet>
    </Screen>
  );
}
