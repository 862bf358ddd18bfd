import { StyleSheet } from 'react-native';
import {
  Card, Icon, Row, spacing, Text, Touchable,
} from '../../design-system';
import TileMap from './TileMap';

const RADIUS_KM = 15;
const MAP_HEIGHT = 132;

/** A button with a static map of `point`. It does not pan, so it is safe in a scroll view. */
export default function MapPreview({
  point, icon, title, ...props
}) {
  return (
    <Card flush>
      <TileMap
        key={`${point.lat},${point.lng}`}
        isStatic
        initialCenter={point}
        initialRadiusKm={RADIUS_KM}
        pins={[point]}
        style={styles.map}
      />
      <Touchable label={title} style={styles.button} {...props}>
        <Row justify="center" style={styles.caption}>
          <Icon name={icon} size={18} color="primary" />
          <Text variant="label" color="primary">{title}</Text>
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  // The button covers the map without containing it, so town names are not part of its text.
  button: { marginTop: -MAP_HEIGHT, paddingTop: MAP_HEIGHT },
  caption: { padding: spacing.md },
});
