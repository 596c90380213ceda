import type { Unsubscribe } from './common';

export interface Emitter<Event> {
  readonly subscribe: (listener: (event: Event) => void) => Unsubscribe;
  readonly emit: (event: Event) => void;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
  };
}

export interface Observable<Value> {
  readonly get: () => Value;
  readonly set: (value: Value) => void;
  /** Reports changes only. */
  readonly subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const { subscribe, emit } = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set: (value) => {
      if (value === currentValue) return;
      currentValue = value;
      emit(value);
    },
    subscribe,
  };
}
