import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { COUNTRIES } from '@teeward/rules/shop/addresses';
import { foldText } from '@teeward/rules/text';
import {
  Button, ChipGroup, Row, SearchInput, Sheet, Text,
} from '../../design-system';
import PickerField from '../form/PickerField';
import { formatCountries } from './listingText';

const SUGGESTED_COUNTRIES = ['US', 'CA', 'GB', 'IE', 'AU', 'NZ'];
const MAX_MATCHES = 12;

const searchCountries = (text) => Object.keys(COUNTRIES)
  .filter((code) => ` ${foldText(COUNTRIES[code])}`.includes(` ${foldText(text)}`))
  .slice(0, MAX_MATCHES);

const formatShipsTo = (shipsTo) => (shipsTo.length === 0 ? 'Anywhere' : formatCountries(shipsTo));

function CountryChoices({ form, onClose }) {
  const { field } = useController({ control: form.control, name: 'shipsTo' });
  const [searchText, setSearchText] = useState('');
  const codes = searchText ? searchCountries(searchText) : [...SUGGESTED_COUNTRIES, ...field.value];
  const options = Object.fromEntries(codes.map((code) => [code, COUNTRIES[code]]));

  return (
    <>
      <SearchInput label="Search countries" value={searchText} onChangeText={setSearchText} />
      <ChipGroup multiple label="Countries" options={options} value={field.value} onChange={field.onChange} />
      <Text variant="small" color="muted">
        {codes.length === 0 ? 'No country has that name.' : `Chosen: ${formatShipsTo(field.value)}`}
      </Text>
      <Row gap="md">
        <Button grow variant="secondary" title="Ship anywhere" onPress={() => { field.onChange([]); onClose(); }} />
        <Button grow title="Done" onPress={onClose} />
      </Row>
    </>
  );
}

export default function ShipsToField({ form }) {
  const shipsTo = useWatch({ control: form.control, name: 'shipsTo' });
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <PickerField label="Ships to" value={formatShipsTo(shipsTo)} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Ships to" onClose={closeSheet}>
        <CountryChoices form={form} onClose={closeSheet} />
      </Sheet>
    </>
  );
}
