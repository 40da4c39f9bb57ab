/** @file The frame in which the map's paths are built. */

import { useMemo } from 'react';

import type { Camera, Size } from '../../../../domain/map/camera';
import { getRenderFrame, type RenderFrame } from '../../../../domain/map/renderFrame';

/** The result keeps its identity until the frame changes. */
export function useRenderFrame(camera: Camera, size: Size): RenderFrame {
  const { x, y, scale, radiusPx } = getRenderFrame(camera, size);
  return useMemo(() => ({ x, y, scale, radiusPx }), [x, y, scale, radiusPx]);
}
