import { memo } from 'react';
import {
  Column, IconButton, makeStyles, MIN_TARGET, radii, Row, spacing, Text, Touchable,
} from '../../design-system';
import { formatLongDay, formatTime } from '../../utils/dates';
import MessageCard from './MessageCard';
import MessagePhoto from './MessagePhoto';
import SendStatus from './SendStatus';

function MessageRow({
  message, isMine, showsDay, showsTime, onOpenMenu,
}) {
  const styles = useStyles();
  const align = isMine ? 'flex-end' : 'flex-start';
  const isStored = message.seq !== undefined;
  const openMenu = () => onOpenMenu(message);
  return (
    <Column gap="xs" align={align} style={styles.row}>
      {showsDay && <Text variant="overline" color="muted" style={styles.day}>{formatLongDay(message.createdAt)}</Text>}
      <Row gap="none" justify={align} style={styles.fullWidth}>
        <Column gap="xs" align={align} style={[styles.content, message.card && styles.fullWidth]}>
          {message.card && <MessageCard card={message.card} />}
          {message.imageUrl || message.photo ? <MessagePhoto message={message} /> : null}
          {message.text ? (
            <Touchable
              accessibilityHint={isMine ? 'Sent by you' : 'Received'}
              style={[styles.bubble, isMine ? styles.sent : styles.received]}
              onPress={openMenu}
              onLongPress={openMenu}
            >
              <Text color={isMine ? 'onPrimary' : 'text'}>{message.text}</Text>
            </Touchable>
          ) : null}
          {!message.text && !message.card && !message.imageUrl && !message.photo && (
            <Text variant="small" color="muted">Photo removed</Text>
          )}
        </Column>
        {!isMine && !message.text && <IconButton icon="ellipsis-vertical" color="muted" label="Message options" onPress={openMenu} />}
      </Row>
      {!isStored && <SendStatus entry={message} />}
      {isStored && showsTime && <Text variant="caption" color="muted" style={styles.time}>{formatTime(message.createdAt)}</Text>}
    </Column>
  );
}

export default memo(MessageRow);

const useStyles = makeStyles((colors) => ({
  row: { paddingTop: spacing.xs },
  day: { alignSelf: 'center', paddingVertical: spacing.sm },
  fullWidth: { width: '100%' },
  content: { maxWidth: '85%' },
  bubble: {
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  sent: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.primary },
  received: {
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  time: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
}));
