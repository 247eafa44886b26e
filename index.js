import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';
import { readApiUrl } from './src/config/api';
import { deviceAdapters } from './src/platform/deviceAdapters';
import { shareFiles } from './src/platform/shareFiles';
import { createStoreBilling } from './src/platform/storeBilling';

const adapters = { ...deviceAdapters, billing: createStoreBilling(), shareFiles, apiUrl: readApiUrl() };

function ProductionApp() {
  return <App adapters={adapters} />;
}

preventAutoHideAsync();
registerRootComponent(ProductionApp);
