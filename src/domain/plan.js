// The limits of the free plan and the rules after a lapse. Screens ask these functions before an action, and services
// ask them again inside the write transaction. Each `find…Restriction` returns an upgrade reason, or null if allowed.
import { PlanLimitError } from './errors';

/** The counts that the free plan allows. photoCount is per rig. */
export const FREE_LIMITS = { rigCount: 3, sessionCount: 10, photoCount: 1 };

/** The reasons for which Upgrade opens. */
export const UPGRADE_REASONS = {
  rigLimit: 'rigLimit',
  sessionLimit: 'sessionLimit',
  photoLimit: 'photoLimit',
  componentType: 'componentType',
  componentField: 'componentField',
  variants: 'variants',
  compare: 'compare',
  patterns: 'patterns',
  conditionFilter: 'conditionFilter',
  export: 'export',
  sync: 'sync',
};

const PREMIUM_COMPONENT_TYPES = ['swivel', 'float'];
const TYPES_WITH_FREE_COLOR_AND_SIZE = ['lure', 'hook'];
const LOCKABLE_FIELDS = ['color', 'size', 'material'];

// Existing records may exceed a limit, after a lapse or a restore. Only an addition is refused.
const exceedsLimit = (existingCount, addedCount, limit) => addedCount > 0 && existingCount + addedCount > limit;

/**
 * Checks the addition of rigs and sessions.
 * @param {boolean} isPremium
 * @param {{ rigCount: number, sessionCount: number }} usage live records in the notebook
 * @param {{ rigCount?: number, sessionCount?: number }} addition
 */
export function findRecordRestriction(isPremium, usage, { rigCount = 0, sessionCount = 0 }) {
  if (isPremium) return null;
  if (exceedsLimit(usage.rigCount, rigCount, FREE_LIMITS.rigCount)) return UPGRADE_REASONS.rigLimit;
  if (exceedsLimit(usage.sessionCount, sessionCount, FREE_LIMITS.sessionCount)) return UPGRADE_REASONS.sessionLimit;
  return null;
}

/** Checks the addition of addedCount photos to a rig that keeps keptCount photos. */
export function findPhotoRestriction(isPremium, keptCount, addedCount) {
  return !isPremium && exceedsLimit(keptCount, addedCount, FREE_LIMITS.photoCount) ? UPGRADE_REASONS.photoLimit : null;
}

/** Checks a feature that the free plan lacks entirely. `reason` is its value in UPGRADE_REASONS. */
export function findFeatureRestriction(isPremium, reason) {
  return isPremium ? null : reason;
}

/** Returns whether the plan forbids a new component of this type. */
export function isComponentTypeLocked(isPremium, type) {
  return !isPremium && PREMIUM_COMPONENT_TYPES.includes(type);
}

/** Returns whether a component field is locked. A field that has a value in savedComponent never is. */
export function isComponentFieldLocked(isPremium, type, field, savedComponent) {
  if (isPremium || !LOCKABLE_FIELDS.includes(field) || savedComponent?.[field]) return false;
  return field === 'material' || !TYPES_WITH_FREE_COLOR_AND_SIZE.includes(type);
}

/** Checks the components of a rig against those that are already saved in it. */
export function findComponentRestriction(isPremium, components, savedComponents) {
  for (const component of components) {
    const savedComponent = savedComponents.find(({ id }) => id === component.id);
    if (savedComponent?.type !== component.type && isComponentTypeLocked(isPremium, component.type)) {
      return UPGRADE_REASONS.componentType;
    }
    const hasLockedValue = LOCKABLE_FIELDS.some(
      (field) => component[field] && isComponentFieldLocked(isPremium, component.type, field, savedComponent),
    );
    if (hasLockedValue) return UPGRADE_REASONS.componentField;
  }
  return null;
}

/** Throws PlanLimitError unless restriction is null. */
export function assertUnrestricted(restriction) {
  if (restriction) throw new PlanLimitError(restriction);
}
