import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import {
  BackHandler, Keyboard, Platform, View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import useOnline from '../hooks/useOnline';
import useStableCallback from '../hooks/useStableCallback';
import Column from './Column';
import IconButton from './IconButton';
import makeStyles from './makeStyles';
import Notice from './Notice';
import Row from './Row';
import SheetOfflineNotice from './SheetOfflineNotice';
import { useSheetRegistration } from './SheetProvider';
import Text from './Text';
import { motion, radii, spacing } from './tokens';

export const IsInSheetContext = createContext(false);

const ANIMATION_CONFIG = { duration: motion.normal };

// The content renders in a portal, outside the error boundary of its screen.
const ERROR_FALLBACK = <Notice tone="danger">This hit a problem. Close it and try again.</Notice>;

function Backdrop({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss"
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}

function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

// Unmounting plays the closing animation with the last rendered content.
function OpenSheet({
  title, onClose, tall = false, footer, children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useOnline();
  const coveredProps = useSheetRegistration();
  const modal = useRef(null);
  const contentStyle = [styles.content, { paddingBottom: insets.bottom + spacing.lg }];

  useEffect(() => {
    Keyboard.dismiss();
    modal.current.present();
  }, []);

  // The newest subscription handles Back, so subscribing again would overtake a sheet on top.
  const handleBackPress = useStableCallback(() => { onClose(); return true; });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [handleBackPress]);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      topInset={insets.top + spacing.xl}
      snapPoints={tall ? ['100%'] : undefined}
      enableDynamicSizing={!tall}
      // Horizontal drags go to the sliders and chips in the content.
      activeOffsetY={[-8, 8]}
      failOffsetX={[-8, 8]}
      keyboardBlurBehavior="restore"
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      onDismiss={() => modal.current && onClose()}
    >
      <Column grow role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} {...coveredProps}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <IsInSheetContext value>
            <Column gap="lg" style={contentStyle}>
              <Row justify="space-between" style={styles.header}>
                <Text variant="heading" role="heading">{title}</Text>
                <IconButton icon="close" color="muted" label="Close" onPress={() => onClose()} />
              </Row>
              {!isOnline && <SheetOfflineNotice />}
              <ErrorBoundary fallback={ERROR_FALLBACK}>{children}</ErrorBoundary>
            </Column>
          </IsInSheetContext>
        </BottomSheetScrollView>
        {footer ? <View style={[contentStyle, styles.footer]}>{footer}</View> : null}
      </Column>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet sized to its content, or full height with `tall`. Children render in a portal
 * outside the screen, so screen-scoped hooks such as `useRoute` are unavailable to them.
 * `footer` stays fixed below the scrolling content, and requires `tall`.
 */
export default function Sheet({ visible = true, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}

const useStyles = makeStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footer: { borderTopWidth: 1, borderTopColor: colors.line },
  header: { marginRight: -spacing.sm, marginBottom: -spacing.sm },
}));
