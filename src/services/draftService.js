import { deleteDraft, selectDraft, selectDrafts, upsertDraft } from '../database/draftQueries';

/** Keeps unsaved form content and other progress across a process kill. A draft is `{ key, savedAt, content }`. */
export function createDraftService({ adapters, notebook, photos }) {
  return {
    getDraft: (key) => notebook.read((connection) => selectDraft(connection, key)),

    listDrafts: (keyPrefix) => notebook.read((connection) => selectDrafts(connection, keyPrefix)),

    saveDraft: (key, content) =>
      notebook.transact((transaction) => upsertDraft(transaction, { key, savedAt: adapters.clock.now(), content })),

    /** Deletes a draft, and the photo files that only it referred to. */
    async discardDraft(key) {
      const contentHashes = await notebook.transact((transaction) => deleteDraft(transaction, key));
      await photos.removeUnreferencedFiles(contentHashes);
      notebook.emitChange('draft');
    },
  };
}
