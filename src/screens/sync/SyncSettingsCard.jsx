/** The sync section of Settings. */
export function SyncSettingsCard() {
  return null;
}
