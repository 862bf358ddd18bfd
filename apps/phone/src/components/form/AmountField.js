import { currencySign } from '@teeward/rules/money/format';
import { Text } from '../../design-system';
import TextField from './TextField';

/** The field value is the raw text; the schema parses it with `typedAmount`. */
export default function AmountField({ currency, ...props }) {
  return <TextField inputMode="decimal" leading={<Text color="muted">{currencySign(currency)}</Text>} {...props} />;
}
