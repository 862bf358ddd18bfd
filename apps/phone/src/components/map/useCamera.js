import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getLayerTransform, panCamera, zoomCamera } from './camera';

// Lower than the activation offset of a sheet, so that a map inside a sheet gets the drag.
const PAN_ACTIVATION_DISTANCE = 5;

/**
 * Gestures update `liveCamera` on the UI thread. React renders `renderedCamera`, which is updated
 * when a gesture ends or has panned further than `overscan` points.
 */
export default function useCamera(initialCamera, { width, height }, overscan) {
  const [renderedCamera, setRenderedCamera] = useState(initialCamera);
  const liveCamera = useSharedValue(initialCamera);

  useAnimatedReaction(
    () => {
      const { translateX, translateY } = getLayerTransform(renderedCamera, liveCamera.get());
      return Math.max(Math.abs(translateX), Math.abs(translateY)) > overscan;
    },
    (isBeyondOverscan, wasBeyondOverscan) => {
      if (isBeyondOverscan && !wasBeyondOverscan) scheduleOnRN(setRenderedCamera, liveCamera.get());
    },
  );

  const cameraGesture = useMemo(() => {
    const renderLiveCamera = () => {
      'worklet';

      scheduleOnRN(setRenderedCamera, liveCamera.get());
    };
    const pan = Gesture.Pan()
      .minDistance(PAN_ACTIVATION_DISTANCE)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        liveCamera.set(panCamera(liveCamera.get(), -changeX, -changeY));
      })
      .onEnd(renderLiveCamera);
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        liveCamera.set(zoomCamera(
          liveCamera.get(),
          Math.log2(scaleChange),
          focalX - width / 2,
          focalY - height / 2,
        ));
      })
      .onEnd(renderLiveCamera);
    return Gesture.Simultaneous(pan, pinch);
  }, [height, liveCamera, width]);

  const changeZoom = (zoomDelta) => {
    const camera = zoomCamera(liveCamera.get(), zoomDelta, 0, 0);
    liveCamera.set(camera);
    setRenderedCamera(camera);
  };

  return {
    renderedCamera, liveCamera, cameraGesture, changeZoom,
  };
}
