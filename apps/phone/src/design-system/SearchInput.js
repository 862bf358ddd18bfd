import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';

export default function SearchInput({
  label, value, onChangeText, style, ...props
}) {
  const { colors } = useTheme();
  return (
    <Input
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={80}
      leading={<Icon name="search" color="muted" />}
      trailing={value ? <IconButton icon="close-circle" color="muted" label="Clear search" onPress={() => onChangeText('')} /> : null}
      style={[{ borderColor: colors.line }, style]}
      {...props}
    />
  );
}
