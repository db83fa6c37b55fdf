import NetInfo from "@react-native-community/netinfo";

// The default reachability probe contacts a third-party host. Sync requests serve that purpose.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
