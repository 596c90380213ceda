import { account } from './account';
import { balloons } from './balloons';
import { common } from './common';
import { errors } from './errors';
import { hazards } from './hazards';
import { logbook } from './logbook';
import { map } from './map';
import { notificationChannels } from './notification-channels';
import { offline } from './offline';
import { prediction } from './prediction';
import { recording } from './recording';
import { settings } from './settings';
import { subscription } from './subscription';
import { sync } from './sync';
import { team } from './team';
import { traffic } from './traffic';
import { units } from './units';
import { warnings } from './warnings';
import { waypoints } from './waypoints';
import { weather } from './weather';

export const en = {
  account,
  balloons,
  common,
  errors,
  hazards,
  logbook,
  map,
  notificationChannels,
  offline,
  prediction,
  recording,
  settings,
  subscription,
  sync,
  team,
  traffic,
  units,
  warnings,
  waypoints,
  weather,
} as const;
