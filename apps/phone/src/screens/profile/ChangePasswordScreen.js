import { changePasswordSchema } from '@teeward/rules/accounts/schemas';
import PasswordField from '../../components/auth/PasswordField';
import ActionBar from '../../components/layout/ActionBar';
import Body from '../../components/layout/Body';
import PageHeading from '../../components/layout/PageHeading';
import Screen from '../../components/layout/Screen';
import { useToast } from '../../context/ToastContext';
import useApiMutation from '../../hooks/useApiMutation';
import useSchemaForm from '../../hooks/useSchemaForm';
import { changePassword } from '../../services/authService';

export default function ChangePasswordScreen({ navigation }) {
  const showToast = useToast();
  const form = useSchemaForm(changePasswordSchema, { currentPassword: '', password: '' });
  const change = useApiMutation(changePassword, {
    form,
    onSuccess: () => {
      showToast('Password changed');
      navigation.goBack();
    },
  });
  const submitForm = form.handleSubmit(change.mutate);

  return (
    <Screen>
      <Body gap="lg">
        <PageHeading title="Change password" description="You'll stay signed in here, and be signed out on every other phone." />
        <PasswordField
          form={form}
          name="currentPassword"
          label="Current password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField form={form} label="New password" isNew returnKeyType="done" onSubmitEditing={submitForm} />
      </Body>
      <ActionBar
        action={{
          title: 'Save password', requiresNetwork: true, busy: change.isPending, onPress: submitForm,
        }}
      />
    </Screen>
  );
}
