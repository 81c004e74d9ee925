import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkService, NetworkState } from '../networkService';

/** iOS reports this address for an interface without an IPv4 address. */
const UNSPECIFIED_ADDRESS = '0.0.0.0';

function convertNetInfoState(state: NetInfoState): NetworkState {
  switch (state.type) {
    case 'wifi':
    case 'ethernet': {
      const { ipAddress } = state.details;
      return ipAddress && ipAddress !== UNSPECIFIED_ADDRESS
        ? { type: 'wifi', ipAddress }
        : { type: 'wifi' };
    }
    case 'cellular':
      return { type: 'cellular' };
    case 'none':
      return { type: 'none' };
    default:
      return { type: 'other' };
  }
}

export function createNativeNetworkService(): NetworkService {
  // By default the library polls a Google URL, and Wi-Fi mode must contact no server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: listener =>
      NetInfo.addEventListener(state => listener(convertNetInfoState(state))),
  };
}
