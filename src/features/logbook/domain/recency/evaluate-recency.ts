import { endOfDay } from 'date-fns/endOfDay';
import { ok, Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

import type { LogbookEntry, LogbookIndex } from '../logbook-index';
import { sumEntries } from '../totals';
import { type RecencyRule, type Regulation, REGULATIONS, type Requirement } from './recency-rules';

const INITIAL_ENTRY_LIMIT = 10;

export interface Validity {
  readonly isCurrent: boolean;
  /** The last valid instant without further flights, past or future. Null if never met. */
  readonly expiresAtMs: number | null;
}

export interface RequirementStatus extends Validity {
  readonly requirement: Requirement;
  /** The amount inside the period, at most the required amount. */
  readonly achievedAmount: number;
}

export interface RegulationStatus extends Validity {
  readonly id: Regulation['id'];
  readonly alternatives: readonly (readonly RequirementStatus[])[];
}

export interface Recency extends Validity {
  readonly regulations: readonly RegulationStatus[];
}

const sumAmount = (entries: readonly LogbookEntry[], { measure }: Requirement) =>
  sumEntries(entries)[measure];

function createValidity(expiryMs: number, nowMs: number): Validity {
  return { isCurrent: expiryMs >= nowMs, expiresAtMs: expiryMs === -Infinity ? null : expiryMs };
}

const getExpiryMs = ({ expiresAtMs }: Validity) => expiresAtMs ?? -Infinity;
const findEarliestExpiryMs = (parts: readonly Validity[]) => Math.min(...parts.map(getExpiryMs));

/** Reads only as many of the newest flights as it takes to reach the required amount. */
function listNewestEntries(
  index: LogbookIndex,
  requirement: Requirement,
  nowMs: number,
  limit = INITIAL_ENTRY_LIMIT
): Result<LogbookEntry[], AppError> {
  const { roles, flightTypes = [undefined], requiredAmount } = requirement;
  const maxTakeoffAtMs = endOfDay(nowMs).getTime();
  const pages = flightTypes.map((flightType) =>
    index.listEntries({ maxTakeoffAtMs, excludesGroundMovement: true, roles, flightType, limit })
  );
  return Result.combine(pages).andThen((lists) => {
    const entries = lists.flat().sort((first, second) => second.takeoffAtMs - first.takeoffAtMs);
    const isComplete = entries.length < limit || sumAmount(entries, requirement) >= requiredAmount;
    return isComplete ? ok(entries) : listNewestEntries(index, requirement, nowMs, 2 * limit);
  });
}

function evaluateRequirement(
  requirement: Requirement,
  newestEntries: readonly LogbookEntry[],
  nowMs: number
): RequirementStatus {
  const { requiredAmount, computeExpiryMs } = requirement;
  let amount = 0;
  // The requirement lapses with the oldest flight that it still needs.
  const oldestNeeded = newestEntries.find(
    (entry) => (amount += sumAmount([entry], requirement)) >= requiredAmount
  );
  const countedEntries = newestEntries.filter(
    ({ takeoffAtMs }) => computeExpiryMs(takeoffAtMs) >= nowMs
  );
  return {
    ...createValidity(oldestNeeded ? computeExpiryMs(oldestNeeded.takeoffAtMs) : -Infinity, nowMs),
    requirement,
    achievedAmount: Math.min(requiredAmount, sumAmount(countedEntries, requirement)),
  };
}

export function evaluateRecency(
  index: LogbookIndex,
  rule: RecencyRule,
  nowMs: number
): Result<Recency, AppError> {
  const readRequirement = (requirement: Requirement) =>
    listNewestEntries(index, requirement, nowMs).map((entries) =>
      evaluateRequirement(requirement, entries, nowMs)
    );
  const readRegulation = ({ id, alternatives }: Regulation) =>
    Result.combine(alternatives.map((parts) => Result.combine(parts.map(readRequirement)))).map(
      (statuses): RegulationStatus => ({
        ...createValidity(Math.max(...statuses.map(findEarliestExpiryMs)), nowMs),
        id,
        alternatives: statuses,
      })
    );
  return Result.combine(REGULATIONS[rule].map(readRegulation)).map((regulations) => ({
    ...createValidity(findEarliestExpiryMs(regulations), nowMs),
    regulations,
  }));
}

/** While current, what runs out first; otherwise, what is missing. */
export function listLimitingRequirements(recency: Recency): RequirementStatus[] {
  return recency.regulations.flatMap((regulation) => {
    const { alternatives, isCurrent } = regulation;
    if (!recency.isCurrent) {
      return isCurrent ? [] : (alternatives[0] ?? []).filter((status) => !status.isCurrent);
    }
    return alternatives
      .filter((parts) => findEarliestExpiryMs(parts) === getExpiryMs(regulation))
      .flat()
      .filter(({ expiresAtMs }) => expiresAtMs === recency.expiresAtMs);
  });
}
