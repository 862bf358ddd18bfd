import { useState } from 'react';
import { MIN_PASSWORD_LENGTH } from '@teeward/rules/accounts/limits';
import { IconButton } from '../../design-system';
import TextField from '../form/TextField';

/** `isNew` shows the length rule and lets a password manager generate the value. */
export default function PasswordField({
  name = 'password', label = 'Password', isNew = false, ...props
}) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      name={name}
      label={label}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      trailing={(
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={`${isVisible ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      )}
      {...props}
    />
  );
}
