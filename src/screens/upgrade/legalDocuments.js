import { TOMBSTONE_RETENTION_DAYS } from '../../domain/limits';
import { RULES_REMINDER } from '../settings/rulesContent';

const TERMS = {
  title: 'Terms',
  icon: 'document-text-outline',
  summary: 'Your notebook is yours. Premium is a subscription that renews until you cancel it in the store.',
  sections: [
    {
      heading: 'Using Retie',
      text: 'Retie is a notebook for your own fishing rigs and sessions. The free plan needs no account. The standard license terms of the store that you installed Retie from also apply.',
    },
    {
      heading: 'Premium',
      text: 'The price and the period are shown before you subscribe. Your store account is charged when you confirm, and again each period. To stop the renewal, cancel in the store at least 24 hours before the period ends. Premium then lasts until the end of the period you paid for. Refunds follow the store’s policy. Removing the app or deleting your data does not cancel the subscription.',
    },
    {
      heading: 'When Premium ends',
      text: 'Your rigs, sessions and photos stay readable and editable, and you can still back them up. Adding beyond the free limits is blocked, the Premium features lock, and sync pauses.',
    },
    {
      heading: 'Sync',
      text: 'One subscription covers one sync account at a time, on all its phones. Each account has a storage quota. Sync can be interrupted, so keep a backup of anything you would hate to lose.',
    },
    {
      heading: 'Your content',
      text: 'What you write and photograph remains yours. With sync on, the server stores it only to deliver it to your phones.',
    },
    {
      heading: 'On the water',
      text: `${RULES_REMINDER} Figures and patterns summarize your own entries. They do not predict conditions or guarantee catches.`,
    },
  ],
};

const PRIVACY = {
  title: 'Privacy',
  icon: 'shield-checkmark-outline',
  summary: 'Retie sends your notebook nowhere unless you turn on sync or share it. No ads, no analytics, no tracking.',
  sections: [
    {
      heading: 'On your phone',
      text: 'Rigs, sessions, photos, drafts and settings are stored on your phone. Your phone’s own system backup may include them.',
    },
    {
      heading: 'Photos and places',
      text: 'Retie uses the camera and the photo library only when you add a photo. It saves a smaller copy without GPS or camera data. It never asks for your location: a place label is only the text that you type.',
    },
    {
      heading: 'Purchases',
      text: 'The store that you installed Retie from handles the payment. Retie asks the store whether you have a subscription and receives a receipt, never your payment details.',
    },
    {
      heading: 'If you turn on sync',
      text: 'The sync server stores your email address, your rigs, sessions and photos, and the store’s identifier and status of your subscription, which it checks with the store. Your email address is used to send sign-in codes, and your IP address to limit abuse. Transfers are encrypted. The cloud copy is not end-to-end encrypted, and no other account can read it.',
    },
    {
      heading: 'Exports and backups',
      text: 'These files go only where you share them. They are not encrypted, so anyone who has one can read it, place labels included.',
    },
    {
      heading: 'Deleting your data',
      text: `A deleted rig or session is kept for ${TOMBSTONE_RETENTION_DAYS} days so that you can restore it, and is then removed. Delete all data, in Settings, erases the notebook on this phone at once. While you’re signed in, it also offers to delete your sync account and its cloud copy. Otherwise the cloud copy stays, also after Premium ends.`,
    },
  ],
};

/** The documents of the Legal screen, by documentId. */
export const LEGAL_DOCUMENTS = { terms: TERMS, privacy: PRIVACY };
