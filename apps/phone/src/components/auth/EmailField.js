import TextField from '../form/TextField';

export default function EmailField(props) {
  return (
    <TextField
      name="email"
      label="E-mail"
      keyboardType="email-address"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      textContentType="username"
      {...props}
    />
  );
}
