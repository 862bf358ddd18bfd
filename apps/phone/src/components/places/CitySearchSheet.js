import { useState } from 'react';
import { SearchInput, Sheet } from '../../design-system';
import CityResults from './CityResults';
import CurrentCityRow from './CurrentCityRow';

function CitySearch({ onSelect }) {
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchInput autoFocus label="Search towns and cities" autoCapitalize="words" value={searchText} onChangeText={setSearchText} />
      {searchText.trim()
        ? <CityResults searchText={searchText.trim()} onSelect={onSelect} />
        : <CurrentCityRow onSelect={onSelect} />}
    </>
  );
}

/** Calls `onSelect({ name, label, lat, lng, country, timeZone })`, then `onClose()`. */
export default function CitySearchSheet({
  visible, title = 'Choose a city', onSelect, onClose,
}) {
  const selectPlace = (place) => {
    onSelect(place);
    onClose();
  };
  return (
    <Sheet tall visible={visible} title={title} onClose={onClose}>
      <CitySearch onSelect={selectPlace} />
    </Sheet>
  );
}
