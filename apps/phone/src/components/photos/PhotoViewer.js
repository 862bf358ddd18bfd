import { Modal, StatusBar, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { IconButton, MIN_TARGET } from '../../design-system';
import PhotoPager from './PhotoPager';

/** A full-screen photo modal, visible while mounted. */
export default function PhotoViewer({ urls, initialIndex, onClose }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  return (
    <Modal aria-label="Photos" animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.photoBackdrop }}>
        <IconButton icon="close" color="onPhoto" label="Close photos" onPress={onClose} />
        <PhotoPager
          urls={urls}
          initialIndex={initialIndex}
          resizeMode="contain"
          width={width}
          height={height - insets.top - insets.bottom - MIN_TARGET}
        />
      </View>
    </Modal>
  );
}
