import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { fitCamera, getLayerTransform, panCamera } from './camera';
import clusterPins from './clusterPins';
import getVisibleTiles from './getVisibleTiles';
import layoutLabels from './layoutLabels';
import MapControls from './MapControls';
import Marker from './Marker';
import { isInViewport, toCoordinates } from './projection';
import TileLayer from './TileLayer';
import TownLabel from './TownLabel';
import useCamera from './useCamera';

// Points rendered beyond each edge, so that a pan shows content before React renders again.
const OVERSCAN = 160;

function MapContent({
  camera, liveCamera, size, overscan, pins, onPressPins,
}) {
  const viewport = useMemo(() => ({ ...camera, ...size }), [camera, size]);
  const tiles = useMemo(() => getVisibleTiles(viewport, overscan), [overscan, viewport]);
  const markers = clusterPins(pins, viewport)
    .filter((marker) => isInViewport(viewport, marker, overscan));
  const labels = layoutLabels(tiles, markers, viewport, overscan);
  const transformStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = getLayerTransform(camera, liveCamera.get());
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  return (
    <Animated.View style={[styles.content, transformStyle]}>
      <View aria-hidden style={styles.basemap}>
        <TileLayer tiles={tiles} size={size} overscan={overscan} />
        {labels.map((label) => <TownLabel key={`${label.left},${label.top}`} {...label} />)}
      </View>
      {markers.map((marker) => <Marker key={`${marker.x},${marker.y}`} {...marker} onPress={onPressPins} />)}
    </Animated.View>
  );
}

export default function MapCanvas({
  size, isStatic, initialCenter, initialRadiusKm, onPressPoint, ...contentProps
}) {
  const overscan = isStatic ? 0 : OVERSCAN;
  const {
    renderedCamera, liveCamera, cameraGesture, changeZoom,
  } = useCamera(fitCamera(initialCenter, initialRadiusKm, size), size, overscan);

  const tapGesture = Gesture.Tap()
    .enabled(Boolean(onPressPoint))
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const worldPoint = panCamera(liveCamera.get(), x - size.width / 2, y - size.height / 2);
      onPressPoint(toCoordinates(worldPoint));
    });

  return (
    <>
      <GestureDetector gesture={Gesture.Race(cameraGesture, tapGesture)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <MapContent
            // Remounting applies the new content and its transform in the same frame.
            key={`${renderedCamera.x},${renderedCamera.y},${renderedCamera.zoom}`}
            camera={renderedCamera}
            liveCamera={liveCamera}
            size={size}
            overscan={overscan}
            {...contentProps}
          />
        </View>
      </GestureDetector>
      {!isStatic && <MapControls camera={renderedCamera} onZoom={changeZoom} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'box-none' },
  basemap: { flex: 1, pointerEvents: 'none' },
});
