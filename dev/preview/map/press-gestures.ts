import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import type { LatLon } from '@/core/geo/coordinates';

const LONG_PRESS_MS = 500;

/** Reports presses on the map itself, not on its markers. MapLibre has no long-press event. */
export function listenForPresses(
  map: MapLibreMap,
  onPress: (position: LatLon, isLongPress: boolean) => void
): void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let hasLongPressed = false;
  let pressStartMs = 0;

  function reportPress(event: MapMouseEvent | MapTouchEvent, isLongPress: boolean): void {
    if (event.originalEvent.target !== map.getCanvas()) return;
    const { lat, lng } = event.lngLat.wrap();
    onPress({ lat, lon: lng }, isLongPress);
  }

  function cancelLongPress(): void {
    clearTimeout(longPressTimer);
  }

  function startLongPress(event: MapMouseEvent | MapTouchEvent): void {
    cancelLongPress();
    hasLongPressed = false;
    pressStartMs = event.originalEvent.timeStamp;
    longPressTimer = setTimeout(() => {
      hasLongPressed = true;
      reportPress(event, true);
    }, LONG_PRESS_MS);
  }

  map.on('mousedown', startLongPress);
  map.on('touchstart', (event) =>
    event.points.length === 1 ? startLongPress(event) : cancelLongPress()
  );
  for (const type of ['mouseup', 'touchend', 'touchcancel', 'dragstart', 'remove'] as const) {
    map.on(type, cancelLongPress);
  }
  map.on('click', (event) => {
    // On a busy page the release can be handled before the overdue timer.
    const isLongPress = event.originalEvent.timeStamp - pressStartMs >= LONG_PRESS_MS;
    if (!hasLongPressed) reportPress(event, isLongPress);
  });
}
