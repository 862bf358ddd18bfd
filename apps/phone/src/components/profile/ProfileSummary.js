import { formatHandicap } from '@teeward/rules/golfers/handicap';
import { LEVELS } from '@teeward/rules/golfers/labels';
import { VIBES } from '@teeward/rules/golfers/vibes';
import {
  Avatar, Card, Column, Divider, Row, Tag, Text,
} from '../../design-system';
import { getCityName } from '../../utils/places';
import AvailabilityGrid from '../golfers/AvailabilityGrid';
import RoleTags from '../golfers/RoleTags';

function Statistic({ label, value }) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="overline" color="muted">{label}</Text>
      <Text variant="subheading">{value}</Text>
    </Column>
  );
}

export default function ProfileSummary({ me }) {
  return (
    <Column gap="lg">
      <Row gap="lg">
        <Avatar golfer={me} size={72} />
        <Column grow gap="xs">
          <Text variant="title" role="heading">{me.displayName}</Text>
          <Text variant="small" color="muted">{getCityName(me.homeLabel)}</Text>
          {(me.isInstructor || me.isShop) && (
            <Row wrap>
              <RoleTags golfer={me} />
            </Row>
          )}
        </Column>
      </Row>
      <Card>
        <Row wrap justify="space-between">
          <Statistic label="Handicap" value={me.handicap === null ? 'None yet' : formatHandicap(me.handicap)} />
          <Statistic label="Level" value={LEVELS[me.level]} />
          <Statistic label="Radius" value={`${me.radiusKm} km`} />
        </Row>
        <Row wrap>{me.vibeTags.map((tag) => <Tag key={tag} title={VIBES[tag]} />)}</Row>
        <Divider />
        <Text variant="overline" color="muted">When you play</Text>
        <AvailabilityGrid label="When you play" value={me.availability} />
      </Card>
    </Column>
  );
}
