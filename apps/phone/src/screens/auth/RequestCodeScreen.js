import { emailSchema } from '@teeward/rules/accounts/schemas';
import codeFlows from '../../components/auth/codeFlows';
import EmailField from '../../components/auth/EmailField';
import ActionBar from '../../components/layout/ActionBar';
import Body from '../../components/layout/Body';
import PageHeading from '../../components/layout/PageHeading';
import Screen from '../../components/layout/Screen';
import useApiMutation from '../../hooks/useApiMutation';
import useSchemaForm from '../../hooks/useSchemaForm';

export default function RequestCodeScreen({ navigation, route }) {
  const flow = codeFlows[route.name];
  const form = useSchemaForm(emailSchema, { email: route.params?.email ?? '' });
  const requestCode = useApiMutation(flow.requestCode, {
    form,
    onSuccess: (_response, { email }) => navigation.navigate('RedeemCode', { flowName: route.name, email }),
  });
  const submitForm = form.handleSubmit(requestCode.mutate);

  return (
    <Screen>
      <Body gap="xl">
        <PageHeading title={flow.title} description={flow.description} />
        <EmailField form={form} autoFocus returnKeyType="send" onSubmitEditing={submitForm} />
      </Body>
      <ActionBar
        action={{
          title: 'Send code', requiresNetwork: true, busy: requestCode.isPending, onPress: submitForm,
        }}
      />
    </Screen>
  );
}
