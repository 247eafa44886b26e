import { MAX_PHOTO_COUNT } from '../../domain/limits';
import { FREE_LIMITS, UPGRADE_REASONS } from '../../domain/plan';
import { formatCount } from '../../domain/text';

/** The headline of Upgrade when no limit opened it. */
export const DEFAULT_HEADLINE = {
  title: 'Room for every rig',
  message: 'Keep every setup, change one thing at a time, and see what worked for you.',
};

/** The headline of Upgrade for each reason. */
export const HEADLINES_BY_REASON = {
  [UPGRADE_REASONS.rigLimit]: {
    title: 'Make room for more rigs',
    message: `The free plan holds ${FREE_LIMITS.rigCount} rigs. Premium has no limit.`,
  },
  [UPGRADE_REASONS.sessionLimit]: {
    title: 'Keep logging sessions',
    message: `The free plan holds ${FREE_LIMITS.sessionCount} sessions. Premium has no limit.`,
  },
  [UPGRADE_REASONS.photoLimit]: {
    title: 'Add more photos',
    message: `The free plan holds ${formatCount(FREE_LIMITS.photoCount, 'photo')} per rig. Premium holds ${MAX_PHOTO_COUNT}.`,
  },
  [UPGRADE_REASONS.componentType]: {
    title: 'Record the whole rig',
    message: 'Floats and swivels are part of Premium.',
  },
  [UPGRADE_REASONS.componentField]: {
    title: 'Record every detail',
    message: 'Premium adds material, and the color and size of every part.',
  },
  [UPGRADE_REASONS.variants]: {
    title: 'Change one thing',
    message: 'Variants are part of Premium. Each one keeps its own results.',
  },
  [UPGRADE_REASONS.compare]: {
    title: 'See what changed',
    message: 'Comparing two rigs and their results is part of Premium.',
  },
  [UPGRADE_REASONS.patterns]: {
    title: 'See your own patterns',
    message: 'Premium summarizes your sessions by conditions and lure color.',
  },
  [UPGRADE_REASONS.conditionFilter]: {
    title: 'Find what worked',
    message: 'Filtering your rigs by conditions is part of Premium.',
  },
  [UPGRADE_REASONS.export]: {
    title: 'Take your notebook along',
    message: 'PDF and CSV export are part of Premium.',
  },
  [UPGRADE_REASONS.sync]: {
    title: 'One notebook on every phone',
    message: 'Private cloud sync is part of Premium.',
  },
};

/** What Premium adds. */
export const PREMIUM_FEATURES = [
  { icon: 'infinite', title: 'Unlimited rigs and sessions', message: `With up to ${MAX_PHOTO_COUNT} photos per rig` },
  { icon: 'color-palette', title: 'Every part and detail', message: 'Floats, swivels, colors, sizes, materials' },
  { icon: 'git-compare', title: 'Variants and Compare', message: 'What changed, and what resulted' },
  { icon: 'stats-chart', title: 'Patterns', message: 'Summaries of your own sessions' },
  { icon: 'cloud-done', title: 'Private cloud sync', message: 'The same notebook on all your phones' },
  { icon: 'document-text', title: 'PDF and CSV export', message: 'For the tackle box or a spreadsheet' },
];
