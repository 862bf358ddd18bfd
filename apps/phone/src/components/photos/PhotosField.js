import { useState } from 'react';
import { View } from 'react-native';
import {
  Button, Icon, makeStyles, radii, Row, spacing, Text, Touchable,
} from '../../design-system';
import Field from '../form/Field';
import MenuSheet from '../layout/MenuSheet';
import PhotoSourceSheet from './PhotoSourceSheet';
import PhotoTile from './PhotoTile';
import usePhotoUploads from './usePhotoUploads';

const isFileRejected = ({ code }) => code === 'invalid' || code === 'too_large';

const getErrorMessage = (uploadError, validationError) => {
  if (uploadError && isFileRejected(uploadError)) return `Tap the marked photo to remove it. ${uploadError.message}`;
  if (uploadError) return `A photo didn't upload. ${uploadError.message}`;
  // An error on one entry, which has no top-level message, means that its upload is in progress.
  return validationError && (validationError.message ?? 'Wait for the photos to finish uploading.');
};

/**
 * A form field for up to `limit` photo URLs, whose default value must be an array. The form fails
 * validation while an upload is incomplete. `hasCover` marks the first photo.
 */
export default function PhotosField({
  form, name, label, limit, hasCover = false,
}) {
  const styles = useStyles();
  const {
    entries, uploads, validationError, addPhotos, moveEntry, removeEntry, retryUpload,
  } = usePhotoUploads(form, name);
  const [isPicking, setIsPicking] = useState(false);
  const [menuIndex, setMenuIndex] = useState(null);
  const failedKeys = entries.filter((entry) => uploads[entry]?.error);
  const retryableKeys = failedKeys.filter((key) => !isFileRejected(uploads[key].error));
  const isEmpty = entries.length === 0;

  const getMenuItems = (index) => [
    index > 1 && { icon: 'star-outline', title: 'Move to the front', onPress: () => moveEntry(entries[index], 0) },
    index > 0 && { icon: 'arrow-back', title: 'Move earlier', onPress: () => moveEntry(entries[index], index - 1) },
    index < entries.length - 1 && { icon: 'arrow-forward', title: 'Move later', onPress: () => moveEntry(entries[index], index + 1) },
    {
      icon: 'trash-outline', tone: 'danger', title: 'Remove photo', onPress: () => removeEntry(entries[index]),
    },
  ];

  return (
    <Field
      label={label}
      hint={isEmpty ? `Up to ${limit}, from your camera or library.` : `${entries.length} of ${limit}. Tap a photo to move or remove it.`}
      error={getErrorMessage(uploads[failedKeys[0]]?.error, validationError)}
    >
      <Row gap="none" wrap style={styles.grid}>
        {entries.map((entry, index) => (
          <View key={entry} style={styles.cell}>
            <PhotoTile
              url={entry}
              upload={uploads[entry]}
              label={`Photo ${index + 1}`}
              isCover={hasCover && index === 0}
              onPress={() => setMenuIndex(index)}
            />
          </View>
        ))}
        {entries.length < limit && (
          <View style={[styles.cell, isEmpty && styles.fullWidth]}>
            <Touchable
              requiresNetwork
              label="Add photos"
              style={[styles.add, isEmpty ? styles.addFirst : styles.square]}
              onPress={() => setIsPicking(true)}
            >
              <Icon name={isEmpty ? 'camera-outline' : 'add'} size={28} color="primary" />
              {isEmpty && <Text variant="label" color="primary">Add photos</Text>}
            </Touchable>
          </View>
        )}
      </Row>
      {retryableKeys.length > 0 && (
        <Button small requiresNetwork variant="soft" icon="refresh" title="Retry upload" style={styles.retry} onPress={() => retryableKeys.forEach(retryUpload)} />
      )}
      <PhotoSourceSheet
        visible={isPicking}
        limit={limit - entries.length}
        onPicked={addPhotos}
        onClose={() => setIsPicking(false)}
      />
      {menuIndex !== null && (
        <MenuSheet title={`Photo ${menuIndex + 1}`} items={getMenuItems(menuIndex)} onClose={() => setMenuIndex(null)} />
      )}
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { marginHorizontal: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  fullWidth: { width: '100%' },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  addFirst: { gap: spacing.xs, padding: spacing.xl },
  square: { aspectRatio: 1 },
  retry: { marginVertical: spacing.xs },
}));
