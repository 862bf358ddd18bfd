import { StyleSheet } from 'react-native';
import {
  Card, Icon, Row, spacing, Text,
} from '../../design-system';
import TileMap from './TileMap';

const RADIUS_KM = 15;

/** A button with a static map of `point`. It does not pan, so it is safe in a scroll view. */
export default function MapPreview({
  point, icon, title, ...props
}) {
  return (
    <Card flush label={title} {...props}>
      <TileMap
        key={`${point.lat},${point.lng}`}
        isStatic
        initialCenter={point}
        initialRadiusKm={RADIUS_KM}
        pins={[point]}
        style={styles.map}
      />
      <Row justify="center" style={styles.caption}>
        <Icon name={icon} size={18} color="primary" />
        <Text variant="label" color="primary">{title}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 132 },
  caption: { padding: spacing.md },
});
