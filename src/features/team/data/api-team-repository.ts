import { okAsync, type ResultAsync } from 'neverthrow';
import { z } from 'zod';

import type { AppError } from '@/core/errors/app-error';
import type { ApiClient } from '@/core/http/api-client';
import type { CreateStoredValue } from '@/core/storage/stored-value';

import type { TeamRepository } from '../domain/team-repository';

export function createApiTeamRepository(
  api: ApiClient,
  createStoredValue: CreateStoredValue
): TeamRepository {
  const storedDeparture = createStoredValue('team.departure', z.string());
  let departedTeamId = storedDeparture.get();
  let runningDeparture: ResultAsync<void, AppError> | null = null;

  const fetchCurrent = () =>
    api.request('get', '/teams/current', {}).map(({ team }) => team ?? null);

  /** The account may have joined another team on another phone since, and must stay in that one. */
  function sendPendingDeparture(): ResultAsync<void, AppError> {
    if (departedTeamId === null) return okAsync();
    runningDeparture ??= fetchCurrent()
      .andThen((team) =>
        team?.id === departedTeamId ? api.request('delete', '/teams/current', {}) : okAsync()
      )
      .map(() => {
        departedTeamId = null;
        runningDeparture = null;
        storedDeparture.clear();
      })
      .orTee(() => {
        runningDeparture = null;
      });
    return runningDeparture;
  }

  return {
    create: () => sendPendingDeparture().andThen(() => api.request('post', '/teams', {})),
    findCurrent: () => sendPendingDeparture().andThen(fetchCurrent),
    leave(teamId) {
      departedTeamId = teamId;
      storedDeparture.set(teamId);
      void sendPendingDeparture();
    },
    sendPendingDeparture,
  };
}
