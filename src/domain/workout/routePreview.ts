/** @file A copy of a growing route with a bounded number of points, for the live map. */

import { thinRoute, type RoutePoint } from './route';

const MAX_POINT_COUNT = 600;

/** Returns a function that thins only the points added since its previous call. */
export function createRoutePreview(route: readonly RoutePoint[]): () => readonly RoutePoint[] {
  let preview: readonly RoutePoint[] = [];
  let processedCount = 0;
  let spacingM = 1;

  return () => {
    const lastPoint = route.at(-1);
    if (!lastPoint || processedCount === route.length) return preview;
    while (lastPoint.distanceM / spacingM > MAX_POINT_COUNT) {
      spacingM *= 2;
      preview = thinRoute(preview, spacingM);
    }
    // The preview's last point may have been kept only because it was the end of the route.
    const tail = preview.slice(-2).concat(route.slice(processedCount));
    preview = preview.slice(0, -2).concat(thinRoute(tail, spacingM));
    processedCount = route.length;
    return preview;
  };
}
