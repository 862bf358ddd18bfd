import { useImperativeHandle } from 'react';
import { View } from 'react-native';

// The portal that the library itself uses.
const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');

function BottomSheetModal({ ref, children }) {
  useImperativeHandle(ref, () => ({ present: () => {} }));
  return <Portal><View>{children}</View></Portal>;
}

/** The library's mock renders a modal inside its screen; on a device it is in a portal. */
export default {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
