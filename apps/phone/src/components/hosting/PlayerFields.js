import { useFieldArray } from 'react-hook-form';
import { CAPACITY } from '@teeward/rules/events/limits';
import { Button, IconButton } from '../../design-system';
import TextField from '../form/TextField';
import ToggleField from '../form/ToggleField';

export default function PlayerFields({ form }) {
  const guestRows = useFieldArray({ control: form.control, name: 'guestRows' });
  return (
    <>
      <TextField
        form={form}
        name="capacity"
        label="Number of players"
        hint={`${CAPACITY.min} to ${CAPACITY.max}, counting you and your guests.`}
        inputMode="numeric"
        selectTextOnFocus
      />
      <ToggleField form={form} name="hostPlays" label="I'm playing" hint="You take a seat and don't pay." />
      {guestRows.fields.map(({ id }, index) => (
        <TextField
          key={id}
          form={form}
          name={`guestRows.${index}.name`}
          label={`Guest ${index + 1}`}
          placeholder="Their name"
          autoCapitalize="words"
          trailing={<IconButton icon="close" color="muted" label={`Remove guest ${index + 1}`} onPress={() => guestRows.remove(index)} />}
        />
      ))}
      <Button small variant="soft" icon="person-add-outline" title="Add a guest" onPress={() => guestRows.append({ name: '' })} />
    </>
  );
}
