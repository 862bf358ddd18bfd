import { ListRow, Sheet } from '../../design-system';

/** `items` hold ListRow props; falsy items are skipped. Selecting an item closes the sheet. */
export default function MenuSheet({ items, onClose, ...props }) {
  return (
    <Sheet onClose={onClose} {...props}>
      {items.filter(Boolean).map((item) => (
        <ListRow
          key={item.id ?? item.title}
          {...item}
          chevron={false}
          onPress={() => { onClose(); item.onPress(); }}
        />
      ))}
    </Sheet>
  );
}
