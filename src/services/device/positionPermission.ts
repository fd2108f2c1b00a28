import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

type PositionPermission = 'granted' | 'denied' | 'approximate' | 'off';

async function askAndroid(): Promise<PositionPermission> {
  const fine = 'android.permission.ACCESS_FINE_LOCATION';
  const coarse = 'android.permission.ACCESS_COARSE_LOCATION';
  // Android 12 and later ignore a request for the fine permission alone.
  const answers = await PermissionsAndroid.requestMultiple([fine, coarse]);
  if (answers[fine] === 'granted') {
    return 'granted';
  }
  return answers[coarse] === 'granted' ? 'approximate' : 'denied';
}

async function askIos(): Promise<PositionPermission> {
  const answer = await Geolocation.requestAuthorization('whenInUse');
  if (answer === 'granted') {
    return 'granted';
  }
  return answer === 'disabled' ? 'off' : 'denied';
}

const ask = Platform.OS === 'android' ? askAndroid : askIos;

// The system shows one prompt at a time. iOS would never answer the first of two requests.
let openRequest: Promise<PositionPermission> | null = null;

export async function requestPositionPermission(): Promise<PositionPermission> {
  openRequest ??= ask();
  try {
    return await openRequest;
  } catch {
    return 'denied';
  } finally {
    openRequest = null;
  }
}
