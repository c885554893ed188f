// Shaped after each library's native module.
import { NativeModules, Platform } from 'react-native';

import { fakeNativeModule } from './native-module';

const { SharedObject } = globalThis.expo;

const newDevice = () => ({
  /** `restarted` is a phone that has not been unlocked since it started. */
  lock: 'unlocked',
  keychain: new Map(),
  allowsCamera: true,
  locationAccuracy: 'precise',
  watchId: undefined,
  players: [],
});
export const device = newDevice();
beforeEach(() => void Object.assign(device, newDevice()));

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function requireAccess(accessible) {
  const opensLocked = accessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (
    device.lock === 'restarted' ||
    (device.lock === 'locked' && !opensLocked)
  ) {
    throw new Error('User interaction is not allowed.');
  }
}

fakeNativeModule('ExpoSecureStore', {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  async setValueWithKeyAsync(value, key, { keychainAccessible }) {
    requireAccess(keychainAccessible);
    device.keychain.set(key, { value, keychainAccessible });
  },
  async getValueWithKeyAsync(key) {
    const item = device.keychain.get(key);
    if (item) requireAccess(item.keychainAccessible);
    return item?.value ?? null;
  },
  deleteValueWithKeyAsync: async (key) => void device.keychain.delete(key),
});

/** An image is a file, or a data address, that holds its description as JSON. */
function writeImage(image) {
  const { File, Paths } = jest.requireActual('expo-file-system');
  const file = new File(Paths.cache, crypto.randomUUID());
  file.create();
  file.write(JSON.stringify(image));
  return file.uri;
}

export function readImage(uri) {
  const { File } = jest.requireActual('expo-file-system');
  return JSON.parse(
    uri.startsWith('data:')
      ? atob(uri.split(',')[1])
      : new File(uri).textSync(),
  );
}

fakeNativeModule('ExponentImagePicker', {
  requestCameraPermissionsAsync: async () => ({ granted: device.allowsCamera }),
  launchCameraAsync: async () => ({
    canceled: false,
    assets: [
      { uri: writeImage({ width: 3024, height: 4032, format: 'heic' }) },
    ],
  }),
});

class ImageRef extends SharedObject {
  async saveAsync({ format }) {
    const { width, height } = this;
    return { uri: writeImage({ width, height, format }) };
  }
  release() {
    this.saveAsync = () => Promise.reject(new Error('It has been released'));
  }
}

fakeNativeModule('ExpoImageManipulator', {
  manipulate(uri) {
    let { width, height } = readImage(uri);
    const context = {
      resize(size) {
        const scale = size.width ? size.width / width : size.height / height;
        [width, height] = [
          Math.round(width * scale),
          Math.round(height * scale),
        ];
        return context;
      },
      renderAsync: async () => Object.assign(new ImageRef(), { width, height }),
      release: () => undefined,
    };
    return context;
  },
});

async function locationPermission() {
  const isPrecise = device.locationAccuracy === 'precise';
  return {
    granted: device.locationAccuracy !== 'refused',
    ...(Platform.OS === 'ios'
      ? { ios: { accuracy: isPrecise ? 'full' : 'reduced' } }
      : { android: { accuracy: isPrecise ? 'fine' : 'coarse' } }),
  };
}

const location = fakeNativeModule('ExpoLocation', {
  getForegroundPermissionsAsync: locationPermission,
  requestForegroundPermissionsAsync: locationPermission,
  hasServicesEnabledAsync: async () => true,
  watchPositionImplAsync: async (id) => void (device.watchId = id),
  removeWatchAsync: async () => void (device.watchId = undefined),
});

export const reportPosition = ({ accuracy = 5, ageMs = 0 } = {}) =>
  location.emit('Expo.locationChanged', {
    watchId: device.watchId,
    location: {
      coords: { latitude: 52.001, longitude: 1, accuracy },
      timestamp: Date.now() - ageMs,
    },
  });

export const browser = fakeNativeModule('ExpoWebBrowser', {
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
});

fakeNativeModule('ExpoVideo', {
  VideoPlayer: class extends SharedObject {
    constructor(source) {
      super();
      device.players.push(Object.assign(this, { source, release: jest.fn() }));
    }
  },
});

Object.assign(NativeModules.RNViewShot, {
  async captureScreen({ result }) {
    const image = btoa(JSON.stringify({ width: 1170, height: 2532 }));
    return result === 'data-uri' ? `data:image/jpeg;base64,${image}` : image;
  },
});

export const dateDialog = { open: jest.fn() };
NativeModules.RNCDatePicker = dateDialog;
for (const name of [
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = {};
}

// A phone's form data describes a file, where Node's would hold its bytes.
globalThis.FormData = jest.requireActual(
  'react-native/Libraries/Network/FormData',
).default;
