import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { MAX_DISPUTE_PHOTOS } from '@teeward/rules/shop/limits';
import { useOrderAction } from './useOrders';
import DiscardGuard from '../form/DiscardGuard';
import ActionBar from '../layout/ActionBar';
import Body from '../layout/Body';
import PhotosField from '../photos/PhotosField';

/** Posts `form` to the order's `path` with photos as evidence. `children` are its other fields. */
export default function DisputeForm({
  orderId, path, form, submitTitle, children,
}) {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  const submission = useOrderAction(orderId, path, {
    form,
    onSuccess: () => {
      isSavedRef.current = true;
      navigation.goBack();
    },
  });

  return (
    <>
      <Body gap="lg">
        {children}
        <PhotosField form={form} name="photos" label="Photos (optional)" limit={MAX_DISPUTE_PHOTOS} />
      </Body>
      <ActionBar
        action={{
          title: submitTitle,
          requiresNetwork: true,
          busy: submission.isPending,
          onPress: form.handleSubmit(submission.mutate),
        }}
      />
      <DiscardGuard isDirty={form.formState.isDirty} isSavedRef={isSavedRef} />
    </>
  );
}
