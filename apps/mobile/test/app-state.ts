import { AppState, type AppStateStatus } from "react-native";

const listeners = new Set<(state: AppStateStatus) => void>();

export function resetAppState() {
  AppState.currentState = "active";
  listeners.clear();
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  listeners.forEach((listener) => listener(state));
}
