import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useLayoutEffect,
  useState,
} from "react";
import { weakMapMemoize } from "reselect";
import { createStore, type StoreApi, useStore } from "zustand";

type ReadonlyStore<State> = Omit<StoreApi<State>, "setState">;

/** The value is a store instead of a boolean, so that toggling it re-renders no consumer. */
const PauseContext = createContext<StoreApi<boolean> | null>(null);

type PauseProviderProps = { isPaused: boolean; children: ReactNode };

/** While `isPaused`, each `usePausableStore` in `children` keeps the state that it last read. */
export function PauseProvider({ isPaused, children }: PauseProviderProps): ReactElement {
  const [pauseStore] = useState(() => createStore(() => isPaused));
  // A layout effect updates resumed children before their first frame.
  useLayoutEffect(() => pauseStore.setState(isPaused), [pauseStore, isPaused]);
  return <PauseContext value={pauseStore}>{children}</PauseContext>;
}

const getPausableStore = weakMapMemoize(
  <State,>(store: ReadonlyStore<State>, pauseStore: StoreApi<boolean>): ReadonlyStore<State> => {
    let state = store.getState();

    function getState(): State {
      if (!pauseStore.getState()) {
        state = store.getState();
      }
      return state;
    }

    return {
      getState,
      getInitialState: store.getInitialState,
      subscribe: (listener) => {
        const notifyListener = (): void => {
          const previousState = state;
          if (!pauseStore.getState()) {
            listener(getState(), previousState);
          }
        };
        const unsubscribers = [
          store.subscribe(notifyListener),
          pauseStore.subscribe(notifyListener),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
      },
    };
  },
);

/** Like zustand's `useStore`, but without updates while the nearest `PauseProvider` is paused. */
export function usePausableStore<State, Value>(
  store: ReadonlyStore<State>,
  selector: (state: State) => Value,
): Value {
  const pauseStore = use(PauseContext);
  return useStore(pauseStore ? getPausableStore(store, pauseStore) : store, selector);
}
