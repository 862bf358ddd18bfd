import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../design-system';

// The dynamic import defers evaluation of the tiles and the SVG renderer until a map is shown.
const MapCanvas = lazy(() => import('./MapCanvas'));

/**
 * The map, rendered from bundled tiles. `style` sets its size; a new `key` resets its camera.
 *
 * @param {object} props
 * @param {{ lat: number, lng: number }} props.initialCenter
 * @param {number} props.initialRadiusKm
 * @param {Array<{ lat: number, lng: number, title?: string }>} props.pins
 * @param {Function} [props.onPressPins] receives the array of pins that share the pressed marker
 * @param {Function} [props.onPressPoint] receives the `{ lat, lng }` of a tap on the map
 * @param {boolean} [props.isStatic] disables gestures and controls
 */
export default function TileMap({
  label, isStatic = false, style, ...props
}) {
  const styles = useStyles();
  const [size, setSize] = useState(null);
  const handleLayout = ({ nativeEvent: { layout: { width, height } } }) => {
    // A screen that is covered by another one can report a size of zero.
    if (width > 0 && height > 0) setSize({ width, height });
  };
  return (
    <View
      role="group"
      aria-label={label}
      aria-hidden={isStatic}
      onLayout={handleLayout}
      style={[styles.container, isStatic && styles.static, style]}
    >
      <Suspense>{size && <MapCanvas size={size} isStatic={isStatic} {...props} />}</Suspense>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  container: { overflow: 'hidden', backgroundColor: colors.mapLand },
  static: { pointerEvents: 'none' },
}));
