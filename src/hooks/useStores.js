import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { selectIsPremium } from '../domain/entitlement';

/** Subscribes to the part of the named store that selector returns. */
export function useAppStore(storeName, selector) {
  return useStore(useServices().stores[storeName], selector);
}

/** Returns whether the premium features are unlocked. */
export function useIsPremium() {
  return useAppStore('entitlement', selectIsPremium);
}

/** Returns the unit in which depths are shown: "m" or "ft". */
export function useDepthUnit() {
  return useAppStore('settings', (settings) => settings.depthUnit);
}
