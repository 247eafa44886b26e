import { createServices } from './services/createServices';
import { loadStores } from './stores/loadStores';

/** Loads the stores, opens the notebook and returns the services: the whole app without its screens. */
export async function openApp(adapters) {
  return createServices(adapters, await loadStores(adapters));
}
