import Layers from 'lucide-react-native/icons/layers';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FlightButton } from '@/core/components/flight-button';
import { Row } from '@/core/components/layout';
import { Sheet } from '@/core/components/sheet';
import { t } from '@/core/i18n/translate';
import { sizes } from '@/core/theme/tokens';
import { BalloonInstruments } from '@/features/team/presentation/components/balloon-instruments';
import { LocationNotice } from '@/features/team/presentation/components/location-notice';
import { MessagesSheet } from '@/features/team/presentation/components/messages-sheet';
import { NoTeamPanel } from '@/features/team/presentation/components/no-team-panel';
import { NoticeBanner } from '@/features/team/presentation/components/notice-banner';
import { OpenInMapsButton } from '@/features/team/presentation/components/open-in-maps-button';
import { TeamMapControls } from '@/features/team/presentation/components/team-map-controls';
import { TeamMap } from '@/features/team/presentation/map/team-map';
import { useTeamCamera } from '@/features/team/presentation/map/use-team-camera';
import { useTeamRefresh, useTeamRole } from '@/features/team/presentation/team-context';

import { BaseLayerPicker } from './_base-layer-picker';
import { CameraControls } from './_camera-controls';
import { MapLayout } from './_map-layout';
import { clampZoom } from './_use-map-camera';
import { useMapLayout } from './_use-map-layout';

const LAYERS_DETENTS = [0.6];

type CrewSheet = 'messages' | 'layers';

function CrewDock({ onOpenSheet }: { readonly onOpenSheet: (sheet: CrewSheet) => void }) {
  const hasTeam = useTeamRole() !== null;
  return (
    <Row gap="md" style={styles.dock}>
      {hasTeam && (
        <>
          <OpenInMapsButton style={styles.wideButton} />
          <FlightButton
            icon={MessageSquare}
            label={t('team.messages.title')}
            caption={t('team.messages.title')}
            onPress={() => onOpenSheet('messages')}
            style={styles.button}
          />
        </>
      )}
      <FlightButton
        icon={Layers}
        label={t('map.layers.title')}
        caption={t('map.layers.button')}
        onPress={() => onOpenSheet('layers')}
        style={styles.button}
      />
    </Row>
  );
}

/** The Map tab for whoever chases the balloon. */
export function CrewView() {
  const [sheet, setSheet] = useState<CrewSheet | null>(null);
  const layout = useMapLayout(sheet !== null);
  const { mapRef, isFollowing, startFollowing, stopFollowing } = useTeamCamera(
    layout.mapInsets,
    'chase',
    layout.innerFrame.insets
  );
  const hasTeam = useTeamRole() !== null;
  const [zoom, setZoom] = useState(0);
  const sheetProps = { topInset: layout.sheetTopInset, onClose: () => setSheet(null) };
  useTeamRefresh();

  /** Following chooses the zoom too, so a manual zoom ends it. */
  function zoomBy(levelCount: number): void {
    stopFollowing();
    mapRef.current?.moveCamera({ zoom: clampZoom(zoom + levelCount) });
  }

  return (
    <MapLayout
      layout={layout}
      map={
        <TeamMap
          ref={mapRef}
          insets={layout.mapInsets}
          onPan={stopFollowing}
          onViewportChange={(viewport) => setZoom(viewport.zoom)}
        />
      }
      instruments={hasTeam ? <BalloonInstruments /> : <NoTeamPanel />}
      alerts={
        hasTeam &&
        sheet === null && (
          <>
            <NoticeBanner />
            <LocationNotice />
          </>
        )
      }
      controls={
        <>
          <TeamMapControls />
          <CameraControls
            camera={{ isFollowing, startFollowing, zoomBy }}
            followLabel={t('team.map.showAll')}
          />
        </>
      }
      dock={<CrewDock onOpenSheet={setSheet} />}
      sheet={
        <>
          {sheet === 'messages' && <MessagesSheet {...sheetProps} />}
          {sheet === 'layers' && (
            <Sheet {...sheetProps} title={t('map.layers.title')} detents={LAYERS_DETENTS}>
              <BaseLayerPicker />
            </Sheet>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  dock: { maxWidth: sizes.panelMaxWidth, pointerEvents: 'box-none' },
  wideButton: { flex: 1.35 },
  button: { flex: 1 },
});
