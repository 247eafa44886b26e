/** The reminder that the first launch, Settings and the Terms show. */
export const RULES_REMINDER =
  'Follow local fishing, access, boating, conservation and safety rules. Retie does not know them, and a rig that is legal on one water may be banned on the next.';

/** What to check, for the first launch. */
export const RULE_TOPICS = [
  { icon: 'fish', title: 'Fishing and conservation', message: 'Licenses, seasons and catch limits' },
  { icon: 'trail-sign', title: 'Access', message: 'Permits, private land and closed waters' },
  { icon: 'help-buoy', title: 'Boating and safety', message: 'Life jackets, weather and navigation' },
];
