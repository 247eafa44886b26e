// Builders for template components. On the free plan a template loses most sizes, colors and materials, so each
// description says enough to tie the rig without them.

/** Returns a fixed component. fields may set `size`, `color`, `material`, `lengthText` and `attachmentType`. */
export function createPart(type, description, fields) {
  return { type, description, ...fields };
}

/** Returns a component that runs freely on the line. */
export function createSlidingPart(type, description, fields) {
  return createPart(type, description, { ...fields, attachmentType: 'sliding' });
}

/** Returns a component on a branch off the line. */
export function createDropperPart(type, description, fields) {
  return createPart(type, description, { ...fields, attachmentType: 'dropper' });
}
