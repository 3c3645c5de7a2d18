import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a public host. Only our own server's answers say whether it can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
