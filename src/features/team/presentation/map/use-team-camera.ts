import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { computeBoundingBox, expandBox } from '@/core/geo/bounding-box';
import type { LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';
import type { MapHandle, MapInsets } from '@/core/platform/map/map-view';
import { useRecordingFeature } from '@/features/recording/presentation/recording-context';

import { listRetrieveTargets } from '../../domain/retrieve';
import type { MembershipState } from '../../domain/team-membership';
import { findPilot } from '../../domain/team-session';
import { useTeamFeature } from '../team-context';

/** Room for labels and buttons around the points, as a fraction of their extent. */
const MARGIN_RATIO = 0.22;
const MIN_MARGIN_M = 400;

function listTeamPoints(state: MembershipState, includesCrew: boolean): LatLon[] {
  if (state.status === 'none') return [];
  const members = includesCrew ? state.session.members : [];
  const landingPoint = findPilot(state.session)?.position?.landingPoint;
  return [
    ...listRetrieveTargets(state.session).map(({ position }) => position),
    ...(landingPoint ? [landingPoint] : []),
    ...members.flatMap(({ position }) => position ?? []),
  ];
}

function computeFrame(points: readonly LatLon[]) {
  const box = computeBoundingBox(points);
  if (!box) return null;
  const getCorners = ({ south, west, north, east }: typeof box): [LatLon, LatLon] => [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
  const marginM = Math.max(MIN_MARGIN_M, MARGIN_RATIO * computeDistanceM(...getCorners(box)));
  return { corners: getCorners(expandBox(box, marginM)), marginM };
}

/** Keeps the balloon, its destination and the own position in view until the user moves the map. */
export function useTeamCamera(insets: MapInsets, { includesCrew = false } = {}) {
  const { store } = useTeamFeature();
  const { store: recordingStore } = useRecordingFeature();
  const mapRef = useRef<MapHandle>(null);
  const [isFollowing, setIsFollowing] = useState(true);

  useFocusEffect(
    useCallback(() => {
      // The top panel has no height before its first layout.
      if (!isFollowing || insets.top === 0) return;
      let shownCorners: readonly LatLon[] = [];
      function follow(): void {
        const points = listTeamPoints(store.getState().state, includesCrew);
        const frame = computeFrame(
          points.concat(recordingStore.getState().flightState?.position ?? [])
        );
        if (!frame) return;
        const isStillFitting = frame.corners.every((corner, index) => {
          const shown = shownCorners[index];
          return shown && computeDistanceM(shown, corner) < frame.marginM / 3;
        });
        if (isStillFitting) return;
        shownCorners = frame.corners;
        mapRef.current?.fitPoints(frame.corners);
      }
      follow();
      const subscriptions = [store.subscribe(follow), recordingStore.subscribe(follow)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [isFollowing, includesCrew, insets, store, recordingStore])
  );

  return {
    mapRef,
    isFollowing,
    startFollowing: () => setIsFollowing(true),
    stopFollowing: () => setIsFollowing(false),
  };
}
