/** The icon of each key of CONDITION_LABELS. */
export const CONDITION_ICONS = {
  clarity: 'water-outline',
  wind: 'flag-outline',
  depthM: 'swap-vertical-outline',
  timeOfDay: 'partly-sunny-outline',
};
