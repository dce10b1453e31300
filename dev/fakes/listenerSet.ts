export interface ListenerSet<Value> {
  /** Returns the unsubscribe function. */
  subscribe(listener: (value: Value) => void): () => void;
  emit(value: Value): void;
}

export function createListenerSet<Value = void>(): ListenerSet<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

/** Like a listener set, but a value emitted with no listener is kept for the next subscriber. */
export function createBufferedListenerSet<Value>(): ListenerSet<Value> {
  const listeners = createListenerSet<Value>();
  const bufferedValues: Value[] = [];
  let listenerCount = 0;
  return {
    subscribe(listener) {
      const unsubscribe = listeners.subscribe(listener);
      listenerCount += 1;
      bufferedValues.splice(0).forEach((value) => listener(value));
      return () => {
        listenerCount -= 1;
        unsubscribe();
      };
    },
    emit(value) {
      if (listenerCount === 0) {
        bufferedValues.push(value);
      }
      listeners.emit(value);
    },
  };
}
