import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address on iOS. Do not pass shouldFetchWiFiSSID here:
// on iOS even `false` turns that lookup on.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state is not offline, so the store still gets its chance. */
export async function isOffline(): Promise<boolean> {
  return (await NetInfo.refresh()).isConnected === false;
}
