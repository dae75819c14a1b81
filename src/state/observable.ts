export type Unsubscribe = () => void;

export interface Observable<Value> {
  get: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface WritableObservable<Value> extends Observable<Value> {
  set: (value: Value) => void;
}

export interface Emitter<Event> {
  emit: (event: Event) => void;
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Creates a value that notifies its listeners when it is set to a different value. */
export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  const changes = createEmitter();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    subscribe: changes.subscribe,
    set(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      changes.emit();
    },
  };
}
