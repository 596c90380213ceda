import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { computeBoundingBox, expandBox } from '@/core/geo/bounding-box';
import type { LatLon } from '@/core/geo/coordinates';
import { computeDistanceM, createCircleRing } from '@/core/geo/great-circle';
import type { MapHandle, MapInsets } from '@/core/platform/map/map-view';
import { useRecordingFeature } from '@/features/recording/presentation/recording-context';

import { listRetrieveTargets } from '../../domain/retrieve';
import type { MembershipState } from '../../domain/team-membership';
import { findPilot } from '../../domain/team-session';
import { useTeamFeature } from '../team-context';

const MIN_MARGIN_M = 200;

/** Margins are fractions of the points' extent. */
const FRAMINGS = {
  chase: { includesCrew: false, marginRatio: 0.06 },
  wholeTeam: { includesCrew: true, marginRatio: 0.05 },
} as const;

type Framing = (typeof FRAMINGS)[keyof typeof FRAMINGS];

function listTeamPoints(state: MembershipState, includesCrew: boolean): LatLon[] {
  if (state.status === 'none') return [];
  const members = includesCrew ? state.session.members : [];
  const { landingPoint, landingArea } = findPilot(state.session)?.position ?? {};
  return [
    ...listRetrieveTargets(state.session).map(({ position }) => position),
    ...(landingPoint ? [landingPoint] : []),
    ...(landingArea ? createCircleRing(landingArea, landingArea.radiusM) : []),
    ...members.flatMap(({ position }) => position ?? []),
  ];
}

function computeFrame(points: readonly LatLon[], { marginRatio }: Framing) {
  const box = computeBoundingBox(points);
  if (!box) return null;
  const getCorners = ({ south, west, north, east }: typeof box): [LatLon, LatLon] => [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
  const extentM = computeDistanceM(...getCorners(box));
  const marginM = Math.max(MIN_MARGIN_M, marginRatio * extentM);
  return { corners: getCorners(expandBox(box, marginM)), marginM };
}

/** Keeps the balloon, its destination and the own position in view until the user moves the map. */
export function useTeamCamera(
  insets: MapInsets,
  framingName: keyof typeof FRAMINGS,
  innerInsets?: MapInsets
) {
  const framing = FRAMINGS[framingName];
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
        const points = listTeamPoints(store.getState().state, framing.includesCrew);
        const frame = computeFrame(
          points.concat(recordingStore.getState().flightState?.position ?? []),
          framing
        );
        if (!frame) return;
        const isStillFitting = frame.corners.every((corner, index) => {
          const shown = shownCorners[index];
          return shown && computeDistanceM(shown, corner) < frame.marginM / 3;
        });
        if (isStillFitting) return;
        shownCorners = frame.corners;
        mapRef.current?.fitPoints(frame.corners, innerInsets);
      }
      follow();
      const subscriptions = [store.subscribe(follow), recordingStore.subscribe(follow)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [isFollowing, framing, insets, innerInsets, store, recordingStore])
  );

  return {
    mapRef,
    isFollowing,
    startFollowing: () => setIsFollowing(true),
    stopFollowing: () => setIsFollowing(false),
  };
}
