import { NO_FIGURE } from './figures';
import { MAX_PHOTO_COUNT, TOMBSTONE_RETENTION_DAYS } from './limits';
import { MIN_GROUP_SESSION_COUNT } from './patterns';
import { FREE_LIMITS } from './plan';
import { formatCount, normalizeText } from './text';

const FREE_PLAN_CONTENTS = `${FREE_LIMITS.rigCount} rigs, ${FREE_LIMITS.sessionCount} sessions and ${formatCount(FREE_LIMITS.photoCount, 'photo')} per rig`;

const HELP_SECTIONS = [
  {
    title: 'Figures',
    topics: [
      {
        question: 'What is “per session”?',
        answer: `The catch rate: catches divided by sessions. Sessions without a catch count too, so 0, 0 and 3 catches make 1.0. A rig without sessions shows “${NO_FIGURE}”. Catches per hour uses only the sessions that have a duration.`,
      },
      {
        question: 'What is the hook rate?',
        answer: 'Catches divided by bites, as a percentage. Without any bites it shows “n/a”.',
      },
      {
        question: 'What is confidence?',
        answer: 'How much you trusted the rig in a session, from 1 to 5. A rig shows the average of its sessions.',
      },
      {
        question: 'How do patterns work?',
        answer: `For each species, Retie groups your sessions by water, wind, depth, time of day and lure color. A group with at least ${MIN_GROUP_SESSION_COUNT} sessions is compared with your other sessions for that species. Patterns only summarize your entries. They do not predict conditions or guarantee catches.`,
      },
    ],
  },
  {
    title: 'Plans',
    topics: [
      {
        question: 'What is free?',
        answer: `Up to ${FREE_PLAN_CONTENTS}, with the essential tackle details. Rebuild, backup and Recently deleted are free too, and you need no account.`,
      },
      {
        question: 'What does Premium add?',
        answer: `Unlimited rigs and sessions, ${MAX_PHOTO_COUNT} photos per rig, floats, swivels and every tackle detail, variants, Compare, Patterns, filtering by conditions, cloud sync, and PDF and CSV export. The price is shown when you tap Upgrade in Settings.`,
      },
      {
        question: 'How do I cancel or restore Premium?',
        answer:
          'In Settings, Manage subscription opens the store, where you can cancel or change your payment method. On a new phone with the same store account, tap Restore purchase. Refunds are handled by the store.',
      },
      {
        question: 'What if Premium ends?',
        answer:
          'Nothing is removed: all your rigs, sessions and photos stay readable and editable. You can’t add more than the free limits, the Premium features lock, and sync pauses until you subscribe again.',
      },
    ],
  },
  {
    title: 'Sync',
    topics: [
      {
        question: 'Does Retie work offline?',
        answer:
          'Yes. Everything is saved on your phone first, and Premium stays unlocked without a signal. Only purchases and sync need an internet connection. Changes wait, and sync when you’re back online.',
      },
      {
        question: 'How do I use a second phone?',
        answer:
          'With Premium, turn on sync in Settings and sign in with the code that is sent to your email address. There is no password. Do the same on the other phone, with the same address.',
      },
      {
        question: 'What if two phones make changes?',
        answer:
          'New rigs, sessions and photos from both are kept. If both edit the same one, the later edit wins the conflict. If one phone deletes a rig while the other logs a session with it, the rig comes back so that the session isn’t lost.',
      },
    ],
  },
  {
    title: 'Backup',
    topics: [
      {
        question: 'How do I back up my notebook?',
        answer:
          'Open Settings, then Backup and restore. Retie makes one ZIP file with your rigs, sessions and photos. Save it somewhere off this phone, so that a lost phone doesn’t mean a lost notebook.',
      },
      {
        question: 'Does restoring erase anything?',
        answer:
          'Restoring adds what is missing and updates what is older on this phone. It never erases newer entries, and it shows what it found before it changes anything.',
      },
      {
        question: 'Can I undo a delete?',
        answer: `Deleted rigs and sessions stay in Settings, under Recently deleted, for ${TOMBSTONE_RETENTION_DAYS} days. You can recover them there if your plan has room. Delete all data can’t be undone without a backup or a cloud copy.`,
      },
    ],
  },
  {
    title: 'Privacy',
    topics: [
      {
        question: 'Who can see my notebook?',
        answer:
          'It is stored on your phone. Retie sends it nowhere unless you turn on sync or share a file, and other anglers never see it. There are no ads and no tracking.',
      },
      {
        question: 'Does Retie know my spots?',
        answer:
          'Retie never asks for your location, and removes GPS data from the photos you add. A place label is only the text that you type.',
      },
      {
        question: 'How do I delete everything?',
        answer:
          'Delete all data, in Settings, erases the notebook on this phone. If you’re signed in to sync, it also offers to delete your account and its cloud copy. It does not cancel a subscription.',
      },
    ],
  },
];

/**
 * Returns the help sections with the topics that contain every word of searchText. Blank text matches all.
 * @returns {{ title: string, topics: { question: string, answer: string }[] }[]}
 */
export function searchHelp(searchText) {
  const words = normalizeText(searchText).split(/[\s.,?!"]+/);
  return HELP_SECTIONS.map(({ title, topics }) => ({
    title,
    topics: topics.filter(({ question, answer }) => {
      const topicText = normalizeText(`${title} ${question} ${answer}`);
      return words.every((word) => topicText.includes(word));
    }),
  })).filter(({ topics }) => topics.length > 0);
}
