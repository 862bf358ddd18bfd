import { useWatch } from 'react-hook-form';
import { readAmount } from '@teeward/rules/money/amounts';
import { EARNINGS_HELD_AFTER_END } from '@teeward/rules/money/limits';
import { DAY } from '@teeward/rules/time';
import AmountField from '../form/AmountField';
import PayoutNeeded from '../form/PayoutNeeded';

const PAID_HINT = `You get all of it ${EARNINGS_HELD_AFTER_END / DAY} days after the event. The price is fixed once someone pays.`;
const FREE_HINT = 'Leave this empty if everyone pays at the course.';

export default function PriceFields({ form, currency }) {
  const price = useWatch({ control: form.control, name: 'priceMinor' });
  const isPaid = readAmount(price, currency).value > 0;
  return (
    <>
      <AmountField form={form} name="priceMinor" label="Price per player" currency={currency} placeholder="Free" hint={isPaid ? PAID_HINT : FREE_HINT} />
      {isPaid && <PayoutNeeded purpose="host a paid event" />}
    </>
  );
}
