/** @file The map's camera. It follows the fitted view until the user pans or zooms. */

import { useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

import { panCamera, zoomCamera, type Camera, type Size } from '../../../../domain/map/camera';

/** Smaller than a scroll view's touch slop, so that a pan does not scroll the screen. */
const PAN_ACTIVATION_DISTANCE = 4;

export type MapCamera = {
  camera: Camera;
  isFitted: boolean;
  gesture: ReturnType<typeof useSimultaneousGestures>;
  zoomBy: (factor: number) => void;
  resetCamera: () => void;
};

export function useMapCamera(fittedCamera: Camera, { width, height }: Size): MapCamera {
  const [userCamera, setUserCamera] = useState<Camera | null>(null);
  const isFitted = userCamera === null;
  const updateCamera = (getNext: (camera: Camera) => Camera): void =>
    setUserCamera((camera) => getNext(camera ?? fittedCamera));

  const pan = usePanGesture({
    runOnJS: true,
    // A fitted map has nothing to reveal, so one finger scrolls the screen instead.
    minPointers: isFitted ? 2 : 1,
    minDistance: PAN_ACTIVATION_DISTANCE,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      updateCamera((camera) => panCamera(camera, { x: changeX, y: changeY })),
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      updateCamera((camera) =>
        zoomCamera(camera, scaleChange, { x: focalX - width / 2, y: focalY - height / 2 }),
      ),
  });

  return {
    camera: userCamera ?? fittedCamera,
    isFitted,
    gesture: useSimultaneousGestures(pan, pinch),
    zoomBy: (factor) => updateCamera((camera) => zoomCamera(camera, factor)),
    resetCamera: () => setUserCamera(null),
  };
}
