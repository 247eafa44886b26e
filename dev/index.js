import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { deviceAdapters } from '../src/platform/deviceAdapters';
import { getDevApiUrl } from './apiUrl';
import { browserAdapters } from './browser/browserAdapters';
import { DevMenu } from './DevMenu';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakeNetwork } from './fakes/fakeNetwork';
import { createScriptedPhotoPicker } from './fakes/scriptedPhotoPicker';

/** Expo Go lacks react-native-share, so each file gets its own share sheet. */
async function shareFilesInTurn(uris, mimeType) {
  for (const uri of uris) await deviceAdapters.sharing.shareFile(uri, mimeType);
}

const network = createFakeNetwork();
const adapters = {
  ...deviceAdapters,
  network,
  apiUrl: getDevApiUrl(),
  billing: createFakeBilling({ storage: deviceAdapters.keyValueStorage, createUuid: deviceAdapters.crypto.createUuid }),
  photoPicker: createScriptedPhotoPicker(deviceAdapters.photoPicker),
  shareFiles: shareFilesInTurn,
  ...(Platform.OS === 'web' && browserAdapters),
  // A Playwright test sets this before the page loads.
  ...globalThis.adapterOverrides,
};

function DevApp() {
  return (
    <App adapters={adapters}>
      <DevMenu />
    </App>
  );
}

registerRootComponent(DevApp);
