import NetInfo from '@react-native-community/netinfo';
import { health } from '@sqo/domain/endpoints';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import type { Network } from '../data/host';
import { isLocalAddress } from './localAddress';

const ANDROID_17 = 37;
let localAccess: Promise<unknown> | undefined;

/** iOS asks by itself. Android, from 17, drops the packets until the app has asked. */
async function askForLocalAccess(url: string): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_17 || !isLocalAddress(url)) return;
  localAccess ??= PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK);
  await localAccess;
}

export const network: Network = {
  async fetch(input, init) {
    await askForLocalAccess(input instanceof Request ? input.url : String(input));
    return fetch(input, init);
  },

  openSocket(url, protocols, listener) {
    const socket = new WebSocket(url, protocols);
    socket.onopen = () => listener.onOpen();
    socket.onmessage = ({ data }) => listener.onMessage(String(data));
    // React Native follows every error with a close.
    socket.onclose = () => listener.onClose();
    return socket;
  },

  watch(serverUrl, onChange) {
    NetInfo.configure({
      reachabilityUrl: serverUrl + health.path,
      reachabilityMethod: health.method,
      // A Wi-Fi login page answers 200 too.
      reachabilityTest: async (reply) => health.reply.safeParse(await reply.json()).success,
      // Android's own verdict is about the internet, which a server at home does not need.
      useNativeReachability: false,
    });

    let online = true;
    onChange(online);
    const unsubscribe = NetInfo.addEventListener((state) => {
      // The last verdict stands while a probe is under way.
      const now = state.isConnected !== false && (state.isInternetReachable ?? online);
      if (now === online) return;
      online = now;
      onChange(online);
    });
    // iOS tells a suspended app nothing of a change of network.
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      foreground.remove();
      NetInfo.configure({ reachabilityShouldRun: () => false });
    };
  },
};
