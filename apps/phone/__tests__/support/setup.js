import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';

jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock').default);

configure({ asyncUtilTimeout: 20_000 });

// The library's own cleanup yields to the event loop before it unmounts, so a pending timer could
// update the app outside `act`. This hook is registered first and unmounts immediately.
afterEach(() => cleanupAsync());
