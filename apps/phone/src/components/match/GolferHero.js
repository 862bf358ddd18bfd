import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatDistanceBand } from '@teeward/rules/golfers/distance';
import { useTheme } from '../../context/ThemeContext';
import {
  avatarColors, Column, Icon, makeStyles, Photo, Row, spacing, Tag, Text,
} from '../../design-system';
import { describeSkill, getInitials, selectByHash } from '../../utils/golfers';

const FAR_HILL_PATH = 'M0 22C60 0 120 4 190 14S310 20 360 4V48H0Z';
const NEAR_HILL_PATH = 'M0 44C70 32 130 46 200 38S310 24 360 34V48H0Z';

/** A user's photo or initials, with their name, skill and match score. */
export default function GolferHero({ golfer }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const {
    displayName, photoUrl, score, distanceBand,
  } = golfer;
  return (
    <View style={[styles.hero, { backgroundColor: selectByHash(displayName, avatarColors) }]}>
      <Column align="center" justify="center" style={styles.picture}>
        {photoUrl
          ? <Photo full url={photoUrl} style={StyleSheet.absoluteFill} />
          : <Text color="onPhoto" aria-hidden allowFontScaling={false} style={styles.initials}>{getInitials(displayName)}</Text>}
        <Svg aria-hidden width="100%" height={48} viewBox="0 0 360 48" preserveAspectRatio="none" style={styles.hills}>
          <Path d={FAR_HILL_PATH} fill={colors.farHill} />
          <Path d={NEAR_HILL_PATH} fill={colors.nearHill} />
        </Svg>
      </Column>
      <View style={styles.caption}>
        <Text variant="title" color="onPhoto" role="heading">{displayName}</Text>
        <Row wrap gap="none">
          <Text variant="small" color="onPhoto" style={styles.skill}>{describeSkill(golfer)}</Text>
          {distanceBand && (
            <Row gap="xs">
              <Icon name="location" size={14} color="flag" />
              <Text variant="small" color="onPhoto">{formatDistanceBand(distanceBand)}</Text>
            </Row>
          )}
        </Row>
      </View>
      {score !== undefined && <Tag tone="flag" title={`${score}% match`} style={styles.score} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  hero: { flexGrow: 1 },
  picture: { flexGrow: 1, minHeight: 168, paddingBottom: spacing.xl },
  initials: { fontSize: 72, lineHeight: 84, fontWeight: '700' },
  // The 1 pt overlap prevents a seam at fractional heights.
  hills: { position: 'absolute', left: 0, bottom: -1 },
  caption: {
    paddingHorizontal: spacing.lg, paddingBottom: spacing.md, backgroundColor: colors.nearHill,
  },
  skill: { marginRight: spacing.md },
  score: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
