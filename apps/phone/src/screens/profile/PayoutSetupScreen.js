import { useRef } from 'react';
import { payoutAccountSchema } from '@teeward/rules/golfers/schemas';
import { EARNINGS_HELD_AFTER_END, ORDER_FEE_PERCENT } from '@teeward/rules/money/limits';
import { DAY } from '@teeward/rules/time';
import DiscardGuard from '../../components/form/DiscardGuard';
import TextField from '../../components/form/TextField';
import ActionBar from '../../components/layout/ActionBar';
import Body from '../../components/layout/Body';
import Screen from '../../components/layout/Screen';
import { useToast } from '../../context/ToastContext';
import { Card, ListRow, Text } from '../../design-system';
import useMe from '../../hooks/useMe';
import useProfileMutation from '../../hooks/useProfileMutation';
import useSchemaForm from '../../hooks/useSchemaForm';
import { savePayoutAccount } from '../../services/profileService';

export default function PayoutSetupScreen({ navigation }) {
  const showToast = useToast();
  const isSavedRef = useRef(false);
  const form = useSchemaForm(payoutAccountSchema, { payoutAccountId: useMe().payoutAccountId ?? '' });
  const save = useProfileMutation(savePayoutAccount, {
    form,
    onSuccess: () => {
      isSavedRef.current = true;
      showToast('Payout account saved');
      navigation.goBack();
    },
  });
  const submitForm = form.handleSubmit(save.mutate);

  return (
    <Screen title="Payout account">
      <Body gap="lg">
        <Text color="muted">Tell us where to send what you earn from gear, events and lessons.</Text>
        <TextField
          form={form}
          name="payoutAccountId"
          label="Payout account ID"
          hint="The ID from your payout provider, never a card number. Other golfers can't see it."
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <Card>
          <ListRow icon="pricetag-outline" title="Gear" subtitle={`Yours on delivery, less ${ORDER_FEE_PERCENT}% of the item's price.`} />
          <ListRow icon="golf-outline" title="Events and lessons" subtitle={`Yours ${EARNINGS_HELD_AFTER_END / DAY} days after they end, with no fee.`} />
        </Card>
      </Body>
      <ActionBar
        action={{
          title: 'Save payout account', requiresNetwork: true, busy: save.isPending, onPress: submitForm,
        }}
      />
      <DiscardGuard isDirty={form.formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
