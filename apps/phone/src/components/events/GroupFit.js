import { formatHandicap } from '@teeward/rules/golfers/handicap';
import { VIBES } from '@teeward/rules/golfers/vibes';
import { countOf, listOf } from '@teeward/rules/text';
import {
  Column, Icon, makeStyles, radii, Row, spacing, Text,
} from '../../design-system';

const listFitLines = ({ sharedVibes, handicapSpread, connectionsGoing }) => [
  sharedVibes.length > 0 && {
    icon: 'happy-outline', text: `You share ${listOf(sharedVibes.map((vibe) => VIBES[vibe]))}`,
  },
  handicapSpread && handicapSpread.min < handicapSpread.max && {
    icon: 'stats-chart', text: `Handicaps from ${formatHandicap(handicapSpread.min)} to ${formatHandicap(handicapSpread.max)}`,
  },
  connectionsGoing > 0 && { icon: 'people', text: `${countOf(connectionsGoing, 'connection')} in this group` },
].filter(Boolean);

export default function GroupFit({ fit }) {
  const styles = useStyles();
  const lines = listFitLines(fit);
  if (lines.length === 0) return null;
  return (
    <Column gap="xs" style={styles.panel}>
      {lines.map(({ icon, text }) => (
        <Row key={icon}>
          <Icon name={icon} size={16} color="primary" />
          <Text variant="small" color="primary">{text}</Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: { padding: spacing.md, borderRadius: radii.sm, backgroundColor: colors.primarySoft },
}));
