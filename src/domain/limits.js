/** Maximum text lengths, in Unicode code points. */
export const MAX_LENGTHS = {
  name: 60,
  variantName: 60,
  species: 60,
  tag: 30,
  placeLabel: 120,
  rigNotes: 2000,
  description: 120,
  color: 60,
  size: 60,
  material: 60,
  lengthText: 60,
  caption: 140,
  catchNotes: 500,
  sessionNotes: 1000,
};

export const MAX_TAG_COUNT = 20;
export const MAX_COMPONENT_COUNT = 60;
export const MAX_PHOTO_COUNT = 20;
export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const MAX_SESSION_COUNT_VALUE = 9999;
export const MAX_DURATION_MINUTES = 10080;
export const MAX_DEPTH_METRES = 500;
export const MAX_UTC_OFFSET_MINUTES = 1080;
export const TOMBSTONE_RETENTION_DAYS = 30;
