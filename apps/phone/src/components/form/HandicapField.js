import { Platform } from 'react-native';
import TextField from './TextField';

// The decimal keypads have no plus sign.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'phone-pad' });

/** The field value is the raw text; the schema parses it with `typedHandicap`. */
export default function HandicapField(props) {
  return <TextField keyboardType={KEYBOARD_TYPE} autoComplete="off" autoCorrect={false} {...props} />;
}
