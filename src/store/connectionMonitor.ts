import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { toApiError } from '../services/api/apiError';
import { connectionLost, connectionRestored } from './deviceStatusSlice';
import { selectIsOffline } from './selectors';
import type { AppStore, AppThunk } from './storeTypes';

const HEALTH_PATH = '/health';
const PROBE_INTERVAL_MS = 3000;

/** Ends the offline state if the API answers. An error status is an answer: screens then offer Retry. */
function probeApiIfOffline(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient }) => {
    if (!selectIsOffline(getState())) return;

    const hasAnswered = await httpClient.head(HEALTH_PATH).then(
      () => true,
      (error: unknown) => toApiError(error).status !== undefined,
    );
    if (hasAnswered) dispatch(connectionRestored());
  };
}

/** A connected device may still not reach the API, so only a probe ends the offline state. */
function applyNetworkState({ isConnected, isInternetReachable }: NetInfoState): AppThunk {
  return (dispatch) => {
    if (isConnected === false || isInternetReachable === false) dispatch(connectionLost());
    else void dispatch(probeApiIfOffline());
  };
}

/** Reads the first network state. It must precede any NetInfo listener, which `configure` would drop. */
export function initializeConnection(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    NetInfo.configure({
      reachabilityUrl: httpClient.getUri({ url: HEALTH_PATH }),
      reachabilityMethod: 'HEAD',
      reachabilityTest: () => Promise.resolve(true),
      // Android would otherwise report the result of its own probe, which a network may block.
      useNativeReachability: false,
    });
    dispatch(applyNetworkState(await NetInfo.fetch()));
  };
}

/** Tracks whether the API can be reached. Returns a function that stops it. */
export function startConnectionMonitor({ dispatch }: AppStore): () => void {
  const unsubscribe = NetInfo.addEventListener((state) => dispatch(applyNetworkState(state)));
  const timer = setInterval(() => dispatch(probeApiIfOffline()), PROBE_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
