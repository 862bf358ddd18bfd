import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SearchInput, Sheet } from '../../design-system';
import CityResults from './CityResults';
import CurrentCityRow from './CurrentCityRow';

/** Returns an input ref. `autoFocus` would scroll the content while the sheet is opening. */
function useFocusOnSheetOpen() {
  const inputRef = useRef(null);
  const { animatedIndex } = useBottomSheet();
  const [hasOpened, setHasOpened] = useState(false);
  useAnimatedReaction(
    () => animatedIndex.value >= 0,
    (isOpen) => isOpen && scheduleOnRN(setHasOpened, true),
  );
  useEffect(() => {
    if (hasOpened) inputRef.current.focus();
  }, [hasOpened]);
  return inputRef;
}

function CitySearch({ onSelect }) {
  const inputRef = useFocusOnSheetOpen();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchInput ref={inputRef} label="Search towns and cities" autoCapitalize="words" value={searchText} onChangeText={setSearchText} />
      {searchText.trim()
        ? <CityResults searchText={searchText.trim()} onSelect={onSelect} />
        : <CurrentCityRow onSelect={onSelect} />}
    </>
  );
}

/** Calls `onSelect({ name, label, lat, lng, country, timeZone })`, then `onClose()`. */
export default function CitySearchSheet({
  visible, title, onSelect, onClose,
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
