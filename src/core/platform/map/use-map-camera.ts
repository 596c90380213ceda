import { useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import {
  computeFittingCamera,
  computeOffsetCenter,
  computeViewport,
  getUncoveredSize,
  type MapFrame,
} from './map-geometry';
import type { MapCamera, MapInsets, MapViewProps } from './map-view';

export const CAMERA_ANIMATION_MS = 500;

const NO_INSETS: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 };

type CameraCommand = (frame: MapFrame) => Partial<MapCamera> | null;

export interface MapCameraBinding {
  readonly insets: MapInsets;
  /** Attach it to the view that the map fills. */
  readonly onLayout: (event: LayoutChangeEvent) => void;
  /** True once the map is ready and has a size. */
  readonly isReady: boolean;
  /** Call it when the map becomes ready and whenever the camera comes to rest. */
  readonly reportCamera: (camera: MapCamera) => void;
}

/** Implements `props.ref` and `props.onViewportChange` for any map that can move its camera. */
export function useMapCamera(
  { ref, insets = NO_INSETS, onViewportChange }: MapViewProps,
  isMapLoaded: boolean,
  applyCamera: (camera: Partial<MapCamera>, durationMs: number) => void
): MapCameraBinding {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const pendingCommands = useRef<CameraCommand[]>([]);
  const animation = useRef({ target: {}, endTimeMs: 0 });
  const frame = { ...size, insets };
  const isReady = isMapLoaded && size.height > 0;

  function runCommand(command: CameraCommand, durationMs: number): void {
    if (!isReady) {
      pendingCommands.current.push(command);
      return;
    }
    const camera = command(frame);
    if (!camera) return;
    // Following a position must not cut short a zoom that is still animating.
    const isAnimating = performance.now() <= animation.current.endTimeMs;
    const target = isAnimating ? { ...animation.current.target, ...camera } : camera;
    animation.current = { target, endTimeMs: performance.now() + durationMs };
    applyCamera(target, durationMs);
  }

  // The handle keeps its identity, so that a caller can hold it in state.
  const latestRunCommand = useRef(runCommand);
  useLayoutEffect(() => {
    latestRunCommand.current = runCommand;
  });

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (camera) => latestRunCommand.current(() => camera, CAMERA_ANIMATION_MS),
      fitPoints: (points, innerInsets = NO_INSETS) =>
        latestRunCommand.current((readyFrame) => {
          const innerFrame = { ...getUncoveredSize(readyFrame), insets: innerInsets };
          const camera = computeFittingCamera(points, innerFrame);
          if (!camera) return null;
          const { center, zoom } = camera;
          return { center: computeOffsetCenter(center, zoom, innerInsets), zoom };
        }, CAMERA_ANIMATION_MS),
    }),
    []
  );

  useEffect(() => {
    if (!isReady || pendingCommands.current.length === 0) return;
    const camera = pendingCommands.current
      .splice(0)
      .reduce<Partial<MapCamera>>((merged, command) => ({ ...merged, ...command(frame) }), {});
    runCommand(() => camera, 0);
  });

  return {
    insets,
    isReady,
    onLayout: ({ nativeEvent: { layout } }) =>
      setSize({ width: layout.width, height: layout.height }),
    reportCamera: (camera) => {
      if (isReady) onViewportChange?.(computeViewport(camera, frame));
    },
  };
}
