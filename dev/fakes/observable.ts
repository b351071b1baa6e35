export interface Observable<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (value: Value) => void): () => void;
}

export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      [...listeners].forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
