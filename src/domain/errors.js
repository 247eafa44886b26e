/** Input that breaks a rule. Each issue has the field's path ("components.2.color") and a message for the angler. */
export class ValidationError extends Error {
  /** @param {{ path: string, message: string }[]} issues */
  constructor(issues) {
    super(`Validation failed: ${issues.map(({ path, message }) => `${path}: ${message}`).join(' ')}`);
    this.name = 'ValidationError';
    this.issues = issues;
  }
}

/** An action that needs Premium. `reason` is a value of UPGRADE_REASONS. */
export class PlanLimitError extends Error {
  constructor(reason) {
    super(`The free plan does not allow this action: reason=${reason}`);
    this.name = 'PlanLimitError';
    this.reason = reason;
  }
}

/** A failure whose message is written for the angler. */
export class UserFacingError extends Error {
  name = 'UserFacingError';
}

/** The stored notebook has a schema version that this release does not know. */
export class NewerNotebookError extends Error {
  constructor(storedVersion, supportedVersion) {
    super(`Notebook schema version is ${storedVersion}, maximum supported is ${supportedVersion}`);
    this.name = 'NewerNotebookError';
  }
}

const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

/** Returns whether error comes from a full disk. */
export function isStorageFull(error) {
  return STORAGE_FULL_PATTERN.test(error.message);
}

/** Returns the sentence that tells the angler why an action failed. */
export function describeError(error) {
  if (error instanceof ValidationError) return error.issues[0].message;
  if (error instanceof UserFacingError) return error.message;
  if (isStorageFull(error)) return 'Your phone is out of storage. Free up some space, then try again.';
  return 'Something went wrong on this phone. Please try again.';
}
