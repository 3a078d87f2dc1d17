import type { AppStore, RootState } from './types';

/** Calls `handleChange` now and whenever the selected value changes. Returns the function that unsubscribes. */
export function watchState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  handleChange: (value: Value) => void,
): () => void {
  let lastValue = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value === lastValue) return;
    lastValue = value;
    handleChange(value);
  });
  handleChange(lastValue);
  return unsubscribe;
}
