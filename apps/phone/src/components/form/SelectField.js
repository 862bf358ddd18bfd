import { useState } from 'react';
import { useController } from 'react-hook-form';
import {
  Column, Icon, ListRow, SearchInput, Sheet, Text,
} from '../../design-system';
import { matchesSearch } from '../../utils/text';
import PickerField from './PickerField';

function OptionList({ options, value, onSelect }) {
  const [searchText, setSearchText] = useState('');
  const matches = Object.entries(options)
    .filter(([key, title]) => matchesSearch(`${title} ${key}`, searchText));
  return (
    <>
      <SearchInput label="Search" value={searchText} onChangeText={setSearchText} />
      {matches.length === 0 && <Text color="muted" center>Nothing matches. Check the spelling.</Text>}
      <Column role="radiogroup">
        {matches.map(([key, title]) => (
          <ListRow
            key={key}
            role="radio"
            aria-checked={key === value}
            title={title}
            chevron={false}
            trailing={key === value && <Icon name="checkmark" color="primary" />}
            onPress={() => onSelect(key)}
          />
        ))}
      </Column>
    </>
  );
}

/** Selects one key of a long `{ key: title }` map in a searchable sheet. */
export default function SelectField({
  form, name, label, options, onChange,
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectKey = (key) => {
    setIsOpen(false);
    if (key === field.value) return;
    field.onChange(key);
    onChange?.(key);
  };
  return (
    <>
      <PickerField
        label={label}
        value={options[field.value]}
        placeholder="Choose"
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <Sheet tall visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <OptionList options={options} value={field.value} onSelect={selectKey} />
      </Sheet>
    </>
  );
}
