import { Image } from 'react-native';
import {
  Column, IconButton, ListRow, makeStyles, radii, Row, spacing,
} from '../../design-system';
import CardSummary from './CardSummary';
import useCard from './useCard';

function Attachment({ removeLabel, onRemove, children }) {
  return (
    <Row gap="none" style={useStyles().attachment}>
      <Column grow>{children}</Column>
      <IconButton icon="close" color="muted" label={removeLabel} onPress={() => onRemove()} />
    </Row>
  );
}

export function CardAttachment({ card, onRemove }) {
  return (
    <Attachment removeLabel={`Remove ${card.type}`} onRemove={onRemove}>
      <CardSummary card={useCard(card)} />
    </Attachment>
  );
}

export function PhotoAttachment({ photo, onRemove }) {
  const thumbnail = <Image source={{ uri: photo.uri }} style={useStyles().thumbnail} />;
  return (
    <Attachment removeLabel="Remove photo" onRemove={onRemove}>
      <ListRow leading={thumbnail} title="Photo" subtitle="Ready to send" />
    </Attachment>
  );
}

const useStyles = makeStyles((colors) => ({
  attachment: { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.background },
  thumbnail: { width: 56, height: 56, borderRadius: radii.sm },
}));
