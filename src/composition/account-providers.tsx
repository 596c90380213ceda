import { cloneElement, type ReactNode } from 'react';

import { BalloonsContext } from '@/features/balloons/presentation/balloons-context';
import { HazardsContext } from '@/features/hazards/presentation/hazards-context';
import { LogbookContext } from '@/features/logbook/presentation/logbook-context';
import { OfflineContext } from '@/features/offline/presentation/offline-context';
import { PredictionContext } from '@/features/prediction/presentation/prediction-context';
import { RecordingContext } from '@/features/recording/presentation/recording-context';
import { SettingsContext } from '@/features/settings/presentation/settings-context';
import { SubscriptionContext } from '@/features/subscription/presentation/subscription-context';
import { SyncContext } from '@/features/sync/presentation/sync-context';
import { TeamContext } from '@/features/team/presentation/team-context';
import { TerrainContext } from '@/features/terrain/presentation/terrain-context';
import { TrafficContext } from '@/features/traffic/presentation/traffic-context';
import { WarningsContext } from '@/features/warnings/presentation/warnings-context';
import { WaypointsContext } from '@/features/waypoints/presentation/waypoints-context';
import { QnhContext } from '@/features/weather/presentation/qnh-context';
import { WeatherContext } from '@/features/weather/presentation/weather-context';

import type { AccountDependencies } from './account-dependencies';

interface AccountProvidersProps {
  readonly account: AccountDependencies;
  readonly children: ReactNode;
}

/** Nests one provider per feature around `children`. */
export function AccountProviders({ account, children }: AccountProvidersProps) {
  const providers = [
    <SyncContext key="sync" value={account.sync} />,
    <SettingsContext key="settings" value={account.settings} />,
    <SubscriptionContext key="subscription" value={account.subscription} />,
    <TerrainContext key="terrain" value={account.terrain} />,
    <LogbookContext key="logbook" value={account.logbook} />,
    <WaypointsContext key="waypoints" value={account.waypoints} />,
    <PredictionContext key="prediction" value={account.prediction} />,
    <QnhContext key="qnh" value={account.qnh} />,
    <WeatherContext key="weather" value={account.weather} />,
    <BalloonsContext key="balloons" value={account.balloons} />,
    <HazardsContext key="hazards" value={account.hazards} />,
    <TrafficContext key="traffic" value={account.traffic} />,
    <OfflineContext key="offline" value={account.offline} />,
    <RecordingContext key="recording" value={account.recording} />,
    <TeamContext key="team" value={account.team} />,
    <WarningsContext key="warnings" value={account.warnings} />,
  ];
  return providers.reduceRight((inner, provider) => cloneElement(provider, {}, inner), children);
}
