import { EmptyState } from '../../design-system';
import ActionBar from '../layout/ActionBar';
import Body from '../layout/Body';
import Screen from '../layout/Screen';

/** A full-screen checkout result. The remaining props go to EmptyState. */
export default function CheckoutResult({
  action, secondary, children, ...emptyStateProps
}) {
  return (
    <Screen title="Checkout" isModal>
      <Body centered aria-live="polite">
        <EmptyState {...emptyStateProps} />
        {children}
      </Body>
      <ActionBar action={action} secondary={secondary} />
    </Screen>
  );
}
