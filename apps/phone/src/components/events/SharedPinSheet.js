import { formatPrice } from '@teeward/rules/money/format';
import {
  Column, ListRow, Sheet, Text,
} from '../../design-system';
import { formatTimeAndVenue } from '../../utils/venueTime';
import SpotsTag from './SpotsTag';

export default function SharedPinSheet({ pins, onSelect, onClose }) {
  return (
    <Sheet title={`${pins.length} events here`} onClose={onClose}>
      {pins.map((pin) => (
        <ListRow
          key={pin.id}
          title={pin.title}
          subtitle={formatTimeAndVenue(pin)}
          chevron={false}
          trailing={(
            <Column gap="xs" align="flex-end">
              <Text variant="strong">{formatPrice(pin.priceMinor, pin.currency)}</Text>
              <SpotsTag event={pin} />
            </Column>
          )}
          onPress={() => onSelect(pin)}
        />
      ))}
    </Sheet>
  );
}
