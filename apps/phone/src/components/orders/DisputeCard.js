import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DISPUTE_REASONS } from '@teeward/rules/shop/labels';
import {
  Card, Column, Divider, Photo, radii, Row, Tag, Text, Touchable,
} from '../../design-system';
import { formatDate } from '../../utils/dates';
import { joinWithDots } from '../../utils/text';
import PhotoViewer from '../photos/PhotoViewer';

const OUTCOME_LABELS = { withdrawn: 'Withdrawn', refunded: 'Buyer refunded', delivered: 'Seller paid' };

function Statement({
  author, date, text, photos = [],
}) {
  const [viewedIndex, setViewedIndex] = useState(null);
  return (
    <>
      <Divider />
      <Column gap="xs">
        <Text variant="overline" color="muted">{joinWithDots(author, formatDate(date))}</Text>
        <Text>{text}</Text>
      </Column>
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((url, index) => (
            <Touchable key={url} label={`${author}: photo ${index + 1}`} onPress={() => setViewedIndex(index)}>
              <Photo url={url} style={styles.photo} />
            </Touchable>
          ))}
        </Row>
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          urls={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </>
  );
}

export default function DisputeCard({ dispute, viewerRole }) {
  const isBuyer = viewerRole === 'buyer';
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="strong">{DISPUTE_REASONS[dispute.reason]}</Text>
        <Tag title={OUTCOME_LABELS[dispute.outcome] ?? 'Open'} tone={dispute.outcome ? 'neutral' : 'warning'} />
      </Row>
      <Statement author={isBuyer ? 'Your report' : "Buyer's report"} date={dispute.openedAt} text={dispute.description} photos={dispute.photos} />
      {dispute.reply ? (
        <Statement author={isBuyer ? "Seller's reply" : 'Your reply'} date={dispute.repliedAt} text={dispute.reply} photos={dispute.replyPhotos} />
      ) : null}
      {dispute.note ? <Statement author="Teeward's decision" date={dispute.closedAt} text={dispute.note} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: 56, height: 56, borderRadius: radii.sm } });
