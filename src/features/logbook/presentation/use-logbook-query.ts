import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useLogbookFeature } from './logbook-context';

/** Runs `query`, and again whenever a flight or the identity of `query` changes. */
export function useLogbookQuery<Value extends object>(query: () => Value): Value {
  const { flights } = useLogbookFeature();
  const store = useMemo(() => createStore(query), [query]);
  useEffect(() => flights.subscribe(() => store.setState(query(), true)), [flights, store, query]);
  return useStore(store);
}
