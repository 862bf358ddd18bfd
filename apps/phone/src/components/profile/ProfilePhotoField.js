import { useState } from 'react';
import { useController } from 'react-hook-form';
import {
  Avatar, Button, IconTile, Row,
} from '../../design-system';
import useApiMutation from '../../hooks/useApiMutation';
import { uploadPhoto } from '../../services/photosService';
import Field from '../form/Field';
import PhotoSourceSheet from '../photos/PhotoSourceSheet';

const AVATAR_SIZE = 72;

export default function ProfilePhotoField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'photoUrl' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const upload = useApiMutation(uploadPhoto, { onSuccess: (url) => field.onChange(url) });
  const photoUrl = field.value;

  return (
    <Field error={fieldState.error?.message}>
      <Row gap="lg">
        {photoUrl
          ? <Avatar golfer={{ photoUrl }} size={AVATAR_SIZE} />
          : <IconTile icon="camera-outline" size={AVATAR_SIZE} />}
        <Button
          small
          variant="secondary"
          title={photoUrl ? 'Change photo' : 'Add a photo'}
          requiresNetwork
          busy={upload.isPending}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <PhotoSourceSheet
        visible={isSheetOpen}
        title="Your photo"
        extraItems={[photoUrl && {
          icon: 'trash-outline', tone: 'danger', title: 'Remove photo', onPress: () => field.onChange(null),
        }]}
        onPicked={([photo]) => upload.mutate(photo)}
        onClose={() => setIsSheetOpen(false)}
      />
    </Field>
  );
}
