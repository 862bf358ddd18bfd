import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { SearchInput } from '../../design-system';

const DEBOUNCE_MS = 200;

/**
 * Holds the typed text itself, so that a keystroke re-renders nothing else. `onSearch` receives
 * the trimmed text after a pause. A new `key` resets the text to `initialText`.
 */
export default function DebouncedSearch({ initialText = '', onSearch, ...props }) {
  const [text, setText] = useState(initialText);
  const debouncedSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);
  const changeText = (nextText) => {
    setText(nextText);
    debouncedSearch(nextText.trim());
  };
  return <SearchInput value={text} onChangeText={changeText} {...props} />;
}
