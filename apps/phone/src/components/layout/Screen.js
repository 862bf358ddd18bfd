import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import Header from './Header';
import OfflineBanner from './OfflineBanner';

/**
 * The root of every screen: safe area, header, Offline banner and keyboard avoidance. Children are
 * usually a Body or PagedList, then an ActionBar. Without `header`, other props go to Header.
 */
export default function Screen({ header, children, ...headerProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const containerStyle = {
    flex: 1,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors.background,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={containerStyle}>
      {header === undefined ? <Header {...headerProps} /> : header}
      <OfflineBanner />
      {children}
    </KeyboardAvoidingView>
  );
}
