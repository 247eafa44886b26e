import { useServices } from '../../../context/ServicesContext';
import { useAppStore } from '../../../hooks/useStores';

/** Returns the saved order of the Rigs list, a key of RIG_SORT_LABELS, and its setter. */
export function useRigSort() {
  const { stores } = useServices();
  return {
    sort: useAppStore('settings', (settings) => settings.rigSort),
    setSort: (rigSort) => stores.settings.setState({ rigSort }),
  };
}
