import AsyncStorage from '@react-native-async-storage/async-storage';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { browserSharingAdapters } from './browserSharing';

const doNothing = () => {};

/** Stand-ins for the device modules that do not run in a browser. */
export const browserAdapters = {
  ...browserSharingAdapters,
  platformName: 'ios',
  files: browserFiles,
  secureStorage: AsyncStorage,
  DateTimePicker: BrowserDateTimePicker,
  useKeepAwake: doNothing,
  haptics: { notifySuccess: doNothing, notifySelection: doNothing },
  openSettings: () => console.info('openSettings: a phone opens the system settings here'),
};
