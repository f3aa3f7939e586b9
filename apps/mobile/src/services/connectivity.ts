import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Tells TanStack Query when the phone is online and when the app is in front. Everything else asks it. */
export function watchConnectivity(): () => void {
  const report = ({ isConnected }: NetworkState) => {
    onlineManager.setOnline(isConnected !== false);
  };
  const check = () => void getNetworkStateAsync().then(report);
  check();
  const network = addNetworkStateListener(report);
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // A suspended app misses changes of network.
    if (state === 'active') check();
  });
  return () => {
    network.remove();
    appState.remove();
  };
}
