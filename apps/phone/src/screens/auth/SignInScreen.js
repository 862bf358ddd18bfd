import { Keyboard } from 'react-native';
import { signInSchema } from '@teeward/rules/accounts/schemas';
import EmailField from '../../components/auth/EmailField';
import PasswordField from '../../components/auth/PasswordField';
import ActionBar from '../../components/layout/ActionBar';
import Body from '../../components/layout/Body';
import PageHeading from '../../components/layout/PageHeading';
import Screen from '../../components/layout/Screen';
import { Button, Notice } from '../../design-system';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSignInMutation from '../../components/auth/useSignInMutation';
import { signIn } from '../../services/authService';

export default function SignInScreen({ navigation }) {
  const form = useSchemaForm(signInSchema, { email: '', password: '' });
  const { mutate, isPending, error } = useSignInMutation(signIn, {
    form,
    // A Notice replaces the toast of a rejection. An open keyboard can scroll it out of view.
    onError: ({ retryable }) => {
      Keyboard.dismiss();
      return !retryable;
    },
  });
  const submitForm = form.handleSubmit(mutate);

  return (
    <Screen>
      <Body gap="lg">
        <PageHeading title="Welcome back" description="Sign in to see your rounds, chats and orders." />
        {error && !error.retryable && <Notice tone="danger">{error.message}</Notice>}
        <EmailField form={form} returnKeyType="next" submitBehavior="submit" onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField form={form} returnKeyType="go" onSubmitEditing={submitForm} />
        <Button
          variant="link"
          title="Forgot password?"
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
      </Body>
      <ActionBar
        action={{
          title: 'Sign in', requiresNetwork: true, busy: isPending, onPress: submitForm,
        }}
      />
    </Screen>
  );
}
