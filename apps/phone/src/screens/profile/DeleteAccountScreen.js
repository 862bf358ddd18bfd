import { useRef, useState } from 'react';
import { deleteAccountSchema } from '@teeward/rules/accounts/schemas';
import PasswordField from '../../components/auth/PasswordField';
import ActionBar from '../../components/layout/ActionBar';
import Body from '../../components/layout/Body';
import ConfirmSheet from '../../components/layout/ConfirmSheet';
import PageHeading from '../../components/layout/PageHeading';
import Screen from '../../components/layout/Screen';
import OpenSales from '../../components/profile/OpenSales';
import { useAuth } from '../../context/AuthContext';
import { Card, ListRow } from '../../design-system';
import useApiMutation from '../../hooks/useApiMutation';
import useSchemaForm from '../../hooks/useSchemaForm';
import { deleteAccount } from '../../services/authService';

export default function DeleteAccountScreen() {
  const { session } = useAuth();
  const scrollRef = useRef(null);
  const form = useSchemaForm(deleteAccountSchema, { password: '' });
  const [pendingInput, setPendingInput] = useState(null);
  const { mutate, isPending, error } = useApiMutation(deleteAccount, {
    form,
    onSuccess: session.clearCredentials,
    onError: ({ code }) => {
      setPendingInput(null);
      // Both `OpenSales` and the password error render at the top.
      scrollRef.current?.scrollTo({ y: 0, animated: false });
      return code === 'open_orders';
    },
  });
  const submitForm = form.handleSubmit((input) => setPendingInput(input));

  return (
    <Screen>
      <Body ref={scrollRef} gap="lg">
        <PageHeading title="Delete account" description="This can't be undone. Type your password to go on." />
        {error?.code === 'open_orders' && <OpenSales message={error.message} orders={error.body.orders} />}
        <PasswordField form={form} returnKeyType="done" onSubmitEditing={submitForm} />
        <Card>
          <ListRow icon="person-outline" tone="neutral" title="Your profile is erased" subtitle="So are your photos, listings and saved addresses." />
          <ListRow icon="calendar-outline" tone="neutral" title="Your plans are cancelled" subtitle="Events and lessons you run are refunded. You leave the others on the usual terms." />
          <ListRow icon="chatbubbles-outline" tone="neutral" title="Your messages lose your name" subtitle="The golfers you wrote to keep the text." />
          <ListRow icon="wallet-outline" tone="neutral" title="What you earned is still paid" subtitle="We keep the records of payments and orders." />
        </Card>
      </Body>
      <ActionBar
        action={{
          title: 'Delete my account', variant: 'danger', requiresNetwork: true, onPress: submitForm,
        }}
      />
      <ConfirmSheet
        visible={pendingInput !== null}
        title="Delete your account for good?"
        body="Your profile, connections and future plans will be gone, and we can't bring them back."
        cancelTitle="Keep my account"
        action={{
          title: 'Delete for good', variant: 'danger', busy: isPending, onPress: () => mutate(pendingInput),
        }}
        onClose={() => setPendingInput(null)}
      />
    </Screen>
  );
}
