import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { hideAsync } from 'expo-splash-screen';
import { AppState, Platform } from 'react-native';
import { crypto } from './crypto';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { files, TEMPORARY_DIRECTORY_NAME } from './files';
import { images } from './images';
import { network } from './network';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { openDatabase } from './sqlite';

/** The adapters that need only Expo's own native modules. Each entry point adds `billing`, `shareFiles` and `apiUrl`. */
export const deviceAdapters = {
  appVersion: Constants.expoConfig.version,
  platformName: Platform.OS,
  openDatabase,
  files,
  images,
  photoPicker,
  /** The directories in the cache in which an interrupted task can leave a photo, a PDF or a backup. */
  imageCacheDirectoryNames: ['ImagePicker', 'ImageManipulator', 'Print', 'DocumentPicker', TEMPORARY_DIRECTORY_NAME],
  documentPicker,
  printer,
  sharing,
  crypto,
  network,
  secureStorage,
  keyValueStorage: AsyncStorage,
  DateTimePicker,
  useKeepAwake,
  openSettings,
  hideSplashScreen: hideAsync,
  getRandomNumber: Math.random,
  createWebSocket: (url, protocols) => new WebSocket(url, protocols),
  clock: {
    now: () => Date.now(),
    // Subtraction from 0 avoids the value -0 in UTC.
    getUtcOffsetMinutes: (timestamp) => 0 - Math.round(new Date(timestamp).getTimezoneOffset()),
  },
  locale: {
    getDefaultDepthUnit: () => (getLocales()[0].regionCode === 'US' ? 'ft' : 'm'),
    uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
  },
  haptics: {
    notifySuccess: () => notificationAsync(NotificationFeedbackType.Success),
    notifySelection: () => selectionAsync(),
  },
  appState: {
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
      return () => subscription.remove();
    },
  },
};
