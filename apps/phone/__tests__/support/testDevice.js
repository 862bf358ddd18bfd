import { TextInput } from 'react-native';

const mockResolved = (value) => jest.fn().mockResolvedValue(value);

function Picker({ label, value, onChange }) {
  return <TextInput aria-label={`${label} picker`} value={value} onChangeText={onChange} />;
}

/** An in-memory `device` whose methods are Jest mocks. `setOnline` simulates a network change. */
export default function createTestDevice({ credentials = null, isOnline = true } = {}) {
  const storedItems = new Map();
  let networkListener;

  return {
    setOnline: (nextIsOnline) => networkListener(nextIsOnline),
    appearance: { setColorScheme: jest.fn() },
    clipboard: { copy: jest.fn(), paste: mockResolved('') },
    datePicker: { isDialog: false, Picker },
    haptics: { playTap: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() },
    keychain: { load: mockResolved(credentials), save: mockResolved(), clear: mockResolved() },
    links: { open: mockResolved(), openMaps: mockResolved(), openSettings: mockResolved() },
    location: { getCurrentPosition: mockResolved({ status: 'denied' }) },
    network: {
      watch: (_healthUrl, listener) => {
        networkListener = listener;
        listener(isOnline);
        return () => {};
      },
      check: mockResolved(isOnline),
    },
    notifications: {
      requestPermission: mockResolved(true),
      isAllowed: mockResolved(true),
      show: mockResolved(),
      schedule: mockResolved(),
      getScheduledIds: mockResolved([]),
      cancel: mockResolved(),
      cancelAll: mockResolved(),
      onOpen: jest.fn(() => () => {}),
    },
    photoPicker: { pick: mockResolved({ status: 'cancelled' }) },
    share: { shareText: mockResolved(), shareFile: mockResolved() },
    storage: {
      getItem: async (key) => storedItems.get(key) ?? null,
      setItem: async (key, value) => { storedItems.set(key, value); },
      removeItem: async (key) => { storedItems.delete(key); },
    },
  };
}
