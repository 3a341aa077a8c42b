import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address. Configuring it drops existing listeners, so this
// runs once, before the first subscription.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The system's connection state. An unknown state counts as online, so that requests are tried. */
export const network = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
