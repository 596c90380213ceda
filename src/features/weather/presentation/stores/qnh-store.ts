import { err, type Result } from 'neverthrow';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AppError, createAppError } from '@/core/errors/app-error';
import type { LatLon } from '@/core/geo/coordinates';
import type { Clock } from '@/core/platform/clock';
import type { StoredValue } from '@/core/storage/stored-value';

import type { ManualQnh, Qnh } from '../../domain/qnh/qnh';
import { hasManualQnhLapsed, type QnhSources, selectQnh } from '../../domain/qnh/select-qnh';

/** Just beyond the lowest and highest sea-level pressures ever measured. */
export const MIN_QNH_HPA = 860;
export const MAX_QNH_HPA = 1090;

export const manualQnhSchema = z.object({
  hpa: z.number().min(MIN_QNH_HPA).max(MAX_QNH_HPA),
  enteredAtMs: z.number(),
});

export interface AutomaticQnhSources extends Pick<QnhSources, 'reports' | 'forecast'> {
  /** What the reports were fetched for. It stands in for the position until there is a fix. */
  readonly reportsPosition: LatLon | null;
}
export type QnhSituation = Pick<QnhSources, 'position' | 'recorder'>;

export interface QnhStoreState {
  /** The setting in use; `source` tells the cases apart. */
  readonly qnh: Qnh;
  /** The entry takes effect even if the result says that it could not be stored. */
  readonly setManualQnh: (hpa: number) => Result<void, AppError>;
  readonly clearManualQnh: () => Result<void, AppError>;
  readonly setAutomaticSources: (sources: Partial<AutomaticQnhSources>) => void;
  /** Selects the setting for the present moment. The recorder calls it with each sample. */
  readonly resolveQnh: (situation: QnhSituation) => Qnh;
}

export type QnhStore = StoreApi<QnhStoreState>;

/** The distance to a station changes with each fix, so it counts in whole kilometres. */
function getDisplayKey(qnh: Qnh): string {
  return JSON.stringify(
    qnh.source === 'report' ? { ...qnh, distanceM: Math.round(qnh.distanceM / 1000) } : qnh
  );
}

export function createQnhStore(storedEntry: StoredValue<ManualQnh>, clock: Clock): QnhStore {
  let sources: Omit<QnhSources, 'nowMs'> & AutomaticQnhSources = {
    manual: storedEntry.get(),
    reports: [],
    forecast: null,
    reportsPosition: null,
    position: null,
    recorder: { isAirborne: false, lastLandingAtMs: null, lastStopAtMs: null },
  };
  const selectCurrent = () =>
    selectQnh({
      ...sources,
      position: sources.position ?? sources.reportsPosition,
      nowMs: clock.nowMs(),
    });

  return createStore<QnhStoreState>((set, get) => {
    function updateSources(changes: Partial<typeof sources>): Qnh {
      sources = { ...sources, ...changes };
      const qnh = selectCurrent();
      if (getDisplayKey(qnh) !== getDisplayKey(get().qnh)) set({ qnh });
      return qnh;
    }

    return {
      qnh: selectCurrent(),
      setManualQnh(hpa) {
        const { data: manual } = manualQnhSchema.safeParse({ hpa, enteredAtMs: clock.nowMs() });
        if (!manual) {
          const message = `hpa is ${hpa}, expected ${MIN_QNH_HPA} to ${MAX_QNH_HPA}`;
          return err(createAppError('invalidInput', message));
        }
        updateSources({ manual });
        return storedEntry.set(manual);
      },
      clearManualQnh() {
        updateSources({ manual: null });
        return storedEntry.clear();
      },
      setAutomaticSources: updateSources,
      resolveQnh(situation) {
        const { manual } = sources;
        if (manual && hasManualQnhLapsed(manual, situation.recorder, clock.nowMs())) {
          get().clearManualQnh();
        }
        return updateSources(situation);
      },
    };
  });
}
