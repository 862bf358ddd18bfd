import { CODE_DIGITS, CODE_LIFETIME } from '@teeward/rules/accounts/limits';
import { codeSchema } from '@teeward/rules/accounts/schemas';
import { MINUTE } from '@teeward/rules/time';
import codeFlows from '../../components/auth/codeFlows';
import PasswordField from '../../components/auth/PasswordField';
import TextField from '../../components/form/TextField';
import ActionBar from '../../components/layout/ActionBar';
import Body from '../../components/layout/Body';
import PageHeading from '../../components/layout/PageHeading';
import Screen from '../../components/layout/Screen';
import { useToast } from '../../context/ToastContext';
import { Button } from '../../design-system';
import useApiMutation from '../../hooks/useApiMutation';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSignInMutation from '../../components/auth/useSignInMutation';

export default function RedeemCodeScreen({ route }) {
  const { flowName, email } = route.params;
  const flow = codeFlows[flowName];
  const showToast = useToast();
  const form = useSchemaForm(codeSchema, { email, code: '', password: '' });
  const redeemCode = useSignInMutation(flow.redeemCode, { form });
  const resendCode = useApiMutation(flow.requestCode, {
    onSuccess: () => {
      form.resetField('code');
      showToast('Sent. Only the newest code works.');
    },
  });
  const submitForm = form.handleSubmit(redeemCode.mutate);

  return (
    <Screen>
      <Body gap="lg">
        <PageHeading title="Check your e-mail" description={flow.formatSentMessage(email)} />
        <TextField
          form={form}
          name="code"
          label="Code"
          hint={`${CODE_DIGITS} digits, good for ${CODE_LIFETIME / MINUTE} minutes.`}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoFocus
        />
        <PasswordField form={form} label={flow.passwordLabel} isNew returnKeyType="go" onSubmitEditing={submitForm} />
        <Button
          variant="link"
          title="Send a new code"
          requiresNetwork
          busy={resendCode.isPending}
          onPress={() => resendCode.mutate({ email })}
        />
      </Body>
      <ActionBar
        action={{
          title: flow.submitTitle,
          requiresNetwork: true,
          busy: redeemCode.isPending,
          onPress: submitForm,
        }}
      />
    </Screen>
  );
}
