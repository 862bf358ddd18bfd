import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { messageSchema } from '@teeward/rules/chat/schemas';
import {
  Column, IconButton, Input, makeStyles, radii, Row, spacing,
} from '../../design-system';
import useMe from '../../hooks/useMe';
import useNotificationPrompt from '../../hooks/useNotificationPrompt';
import Field from '../form/Field';
import useBottomInset from '../layout/useBottomInset';
import PhotoSourceSheet from '../photos/PhotoSourceSheet';
import { CardAttachment, PhotoAttachment } from './ComposerAttachments';
import useDraft from './useDraft';
import useOutbox from './useOutbox';

/** `card` (`{ type, id }`) is attached to the next message, until `onRemoveCard` clears it. */
export default function Composer({ conversationId, card, onRemoveCard }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.sm);
  const senderId = useMe().id;
  const { addEntry } = useOutbox();
  const promptForNotifications = useNotificationPrompt();
  const [draft, setDraft] = useDraft(conversationId);
  const [photo, setPhoto] = useState(null);
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const { data: text, error } = messageSchema.shape.text.safeParse(draft);

  const submitMessage = () => {
    addEntry({
      id: uuid(), conversationId, senderId, text, photo, card, createdAt: new Date().toISOString(),
    });
    setDraft('');
    setPhoto(null);
    if (card) onRemoveCard();
    promptForNotifications();
  };

  return (
    <Column gap="sm" style={[styles.composer, { paddingBottom }]}>
      {card && <CardAttachment card={card} onRemove={onRemoveCard} />}
      {photo && <PhotoAttachment photo={photo} onRemove={() => setPhoto(null)} />}
      <Field error={error?.issues[0].message}>
        <Row gap="xs" align="flex-end">
          <IconButton requiresNetwork icon="image-outline" color="primary" label="Add a photo" onPress={() => setIsPickingPhoto(true)} />
          <Input
            multiline
            label="Message"
            placeholder="Write a message"
            value={draft}
            invalid={Boolean(error)}
            onChangeText={setDraft}
            style={styles.inputFrame}
            inputStyle={[styles.input, !draft && styles.emptyInput]}
          />
          <IconButton
            requiresNetwork
            icon="arrow-up"
            color="onPrimary"
            label="Send"
            disabled={Boolean(error) || !(text || photo || card)}
            style={styles.sendButton}
            onPress={submitMessage}
          />
        </Row>
      </Field>
      <PhotoSourceSheet
        visible={isPickingPhoto}
        onPicked={([pickedPhoto]) => setPhoto(pickedPhoto)}
        onClose={() => setIsPickingPhoto(false)}
      />
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  composer: {
    padding: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
  inputFrame: { flex: 1, marginRight: spacing.xs },
  input: { minHeight: 42, maxHeight: 132, paddingVertical: 10 },
  emptyInput: { height: 42 },
  sendButton: { borderRadius: radii.round, backgroundColor: colors.primary },
}));
