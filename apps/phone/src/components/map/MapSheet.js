import { useWindowDimensions } from 'react-native';
import { radii, Sheet, Text } from '../../design-system';
import TileMap from './TileMap';

const RADIUS_KM = 20;

/** A sheet with an interactive map and one pin at `point`. `children` render below the map. */
export default function MapSheet({
  subtitle, point, onPressPoint, children, ...sheetProps
}) {
  const mapStyle = { height: useWindowDimensions().height / 2, borderRadius: radii.md };
  return (
    <Sheet {...sheetProps}>
      <Text color="muted">{subtitle}</Text>
      <TileMap
        label="Map of the venue"
        initialCenter={point}
        initialRadiusKm={RADIUS_KM}
        pins={[point]}
        onPressPoint={onPressPoint}
        style={mapStyle}
      />
      {children}
    </Sheet>
  );
}
