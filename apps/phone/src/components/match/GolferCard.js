import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { VIBES } from '@teeward/rules/golfers/vibes';
import {
  Card, Column, radii, Row, spacing, Tag, Text,
} from '../../design-system';
import useMe from '../../hooks/useMe';
import AvailabilityGrid from '../golfers/AvailabilityGrid';
import RoleTags from '../golfers/RoleTags';
import GolferHero from './GolferHero';

function GolferTags({ golfer }) {
  const myVibes = useMe().vibeTags;
  const sharedVibes = golfer.vibeTags.filter((vibe) => myVibes.includes(vibe));
  const otherVibes = golfer.vibeTags.filter((vibe) => !myVibes.includes(vibe));
  return (
    <Row wrap>
      <RoleTags golfer={golfer} />
      {sharedVibes.map((vibe) => <Tag key={vibe} icon="checkmark" title={VIBES[vibe]} />)}
      {otherVibes.map((vibe) => <Tag key={vibe} tone="neutral" title={VIBES[vibe]} />)}
    </Row>
  );
}

function SharedSlots({ slots }) {
  return (
    <Column gap="xs">
      <Text variant="overline" color="muted">
        {slots.flat().includes(true) ? "You're both free" : 'No free times in common'}
      </Text>
      <AvailabilityGrid label="You're both free" value={slots} />
    </Column>
  );
}

/** `golfer` holds a user's public fields; `score`, `distanceBand`, `sharedSlots` are optional. */
function GolferCard({ golfer }) {
  return (
    <Card flush style={styles.card}>
      <GolferHero golfer={golfer} />
      <Column gap="md" style={styles.details}>
        <GolferTags golfer={golfer} />
        {golfer.sharedSlots && <SharedSlots slots={golfer.sharedSlots} />}
      </Column>
    </Card>
  );
}

export default memo(GolferCard);

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.lg },
  details: { padding: spacing.lg },
});
