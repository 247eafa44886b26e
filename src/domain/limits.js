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

/** Per rig. */
export const MAX_TAG_COUNT = 20;
/** Per rig. */
export const MAX_COMPONENT_COUNT = 60;
/** Per rig, on the premium plan. */
export const MAX_PHOTO_COUNT = 20;
/** The long edge of a stored photo. */
export const MAX_PHOTO_EDGE_PIXELS = 2048;
/** The catches, bites or misses of one session. */
export const MAX_SESSION_COUNT_VALUE = 9999;
/** Seven days. */
export const MAX_DURATION_MINUTES = 10080;
/** The depth of a rig or a session. */
export const MAX_DEPTH_METRES = 500;
/** 18 hours, east or west. */
export const MAX_UTC_OFFSET_MINUTES = 1080;
/** How long a deleted record can be restored. */
export const TOMBSTONE_RETENTION_DAYS = 30;
