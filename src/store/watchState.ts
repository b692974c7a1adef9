import { shallowEqual } from 'react-redux';
import type { AppDispatch, RootState } from './types';

type Stop = () => void;

interface WatchedStore {
  dispatch: AppDispatch;
  getState(): RootState;
  subscribe(listener: () => void): Stop;
}

export type Watcher = (store: WatchedStore) => Stop;

/** Like `useEffect`, outside React: runs now and whenever the selected values change. */
export const watchState = <Values extends object>(
  store: WatchedStore,
  select: (state: RootState) => Values,
  effect: (values: Values) => Stop | void,
): Stop => {
  let values = select(store.getState());
  let cleanUp = effect(values);
  const unsubscribe = store.subscribe(() => {
    const next = select(store.getState());
    if (!shallowEqual(values, next)) {
      values = next;
      cleanUp?.();
      cleanUp = effect(next);
    }
  });
  return () => {
    unsubscribe();
    cleanUp?.();
  };
};
