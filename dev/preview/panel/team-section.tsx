import axios, { isAxiosError } from 'axios';
import { type FormEvent, useState } from 'react';

import { normalizeTeamCode } from '@/features/team/domain/team';

import { resolveApiBaseUrl } from '../api-connection';

/** Asks the dev server for a simulated vehicle, which follows the balloon and acknowledges messages. */
export function TeamSection() {
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState('');

  function addVehicle(event: FormEvent): void {
    event.preventDefault();
    setErrorMessage('');
    axios
      .post(`${resolveApiBaseUrl()}/dev/teams/${code}/crew`, { count: 1 })
      .catch((error: Error) => {
        const body = isAxiosError<{ message?: string }>(error) ? error.response?.data : undefined;
        setErrorMessage(body?.message ?? error.message);
      });
  }

  return (
    <section>
      <h2>Team</h2>
      <form className="buttons" onSubmit={addVehicle}>
        <input
          required
          size={9}
          aria-label="Team code"
          placeholder="Team code"
          value={code}
          onChange={({ target }) => setCode(normalizeTeamCode(target.value))}
        />
        <button>Add a vehicle</button>
      </form>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
