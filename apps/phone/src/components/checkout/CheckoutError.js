import CheckoutResult from './CheckoutResult';

const UNAVAILABLE_HEADING = { icon: 'close-circle-outline', title: 'No longer available' };
const HEADINGS_BY_CODE = {
  price_changed: { icon: 'pricetag-outline', title: 'New price' },
  full: { icon: 'people-outline', title: "It's full" },
  cancelled: { icon: 'close-circle-outline', title: 'Order cancelled' },
  unavailable: UNAVAILABLE_HEADING,
  not_found: UNAVAILABLE_HEADING,
};
const DEFAULT_HEADING = { icon: 'alert-circle-outline', title: "We couldn't do that" };

/** Shows the RequestError of a purchase that was rejected before any charge. */
export default function CheckoutError({ error, onRetry, backAction }) {
  const isPriceChange = error.code === 'price_changed';
  const retryAction = (isPriceChange || error.retryable)
    && { title: isPriceChange ? 'See new total' : 'Retry', requiresNetwork: true, onPress: () => onRetry(error) };
  return (
    <CheckoutResult
      {...HEADINGS_BY_CODE[error.code] ?? DEFAULT_HEADING}
      tone="warning"
      body={/charged/.test(error.message) ? error.message : `${error.message} You haven't been charged.`}
      action={retryAction || backAction}
      secondary={retryAction && backAction}
    />
  );
}
