import { hasStatus } from '../../api/ApiError';
import { createApi } from '../../api/createApi';
import { UserFacingError } from '../../domain/errors';
import { assertUnrestricted, findFeatureRestriction, UPGRADE_REASONS } from '../../domain/plan';
import { emailSchema, signInCodeSchema } from '../../domain/signIn';
import { ignoreError } from '../../domain/taskQueue';
import { bindNotebook } from './accountBinding';
import { createCredentialStorage } from './credentialStorage';
import { describeSyncError, NO_SERVER_MESSAGE, OFFLINE_MESSAGE } from './messages';
import { createScheduler } from './scheduler';
import { endFullPull } from './unseenRecords';
import { selectRejectedRecords } from './unsyncedRecords';

const IDLE_STATE = { lastError: null, progress: null, question: null, failureCount: 0 };

const SIGNED_OUT_STATE = {
  ...IDLE_STATE,
  enabled: false,
  email: null,
  lastSyncAt: null,
  pendingCount: 0,
  rejectedCount: 0,
  restoredRigs: [],
};

function parseInput(schema, text) {
  const { data, error } = schema.safeParse(text);
  if (error) throw new UserFacingError(error.issues[0].message);
  return data;
}

/**
 * Syncs the notebook with the server. `stores.sync` (SyncState in stores/syncStore.js) holds the status. An action
 * that needs the server throws UserFacingError when it fails; a failed sync only sets the status.
 */
export function createSyncService({ adapters, stores, notebook, photos, deletion }) {
  const credentialStorage = createCredentialStorage({ adapters, stores });
  const api = createApi(adapters, async () => (await credentialStorage.load())?.token);
  const scheduler = createScheduler({ adapters, stores, notebook, photos, api, credentialStorage });

  async function sendRequest(request) {
    if (adapters.apiUrl === null) throw new UserFacingError(NO_SERVER_MESSAGE);
    if (!(await adapters.network.isOnline())) throw new UserFacingError(OFFLINE_MESSAGE);
    try {
      return await request();
    } catch (error) {
      throw new UserFacingError(describeSyncError(error), { cause: error });
    }
  }

  /** Asks the server to revoke the current token, without waiting. Offline, the token is only forgotten. */
  async function revokeCurrentToken() {
    const credentials = await credentialStorage.load();
    if (credentials) sendRequest(() => api.auth.revokeToken(credentials.token)).catch(ignoreError);
  }

  async function clearSignIn() {
    await credentialStorage.clear();
    await stores.sync.setState({ ...SIGNED_OUT_STATE, status: adapters.apiUrl === null ? 'unavailable' : 'off' });
  }

  async function answerQuestion(type, applyAnswer) {
    await scheduler.interrupt(async () => {
      if (stores.sync.getState().question?.type !== type) return;
      await applyAnswer();
      stores.sync.setState({ question: null, status: 'syncing' });
    });
    scheduler.requestRun();
  }

  return {
    /**
     * Syncs now, and then after a local write, on foreground, on reconnect, on a server event and as a retry.
     * Returns the function that stops it.
     */
    start: scheduler.start,

    /** Resolves when a sync that began after this call has ended. It never rejects: the store holds the outcome. */
    syncNow: scheduler.requestRun,

    /** Sends a sign-in code to email, as typed. It works on every plan, so that a lapsed account can be deleted. */
    async requestCode(email) {
      const request = { email: parseInput(emailSchema, email) };
      await sendRequest(() => api.auth.requestCode(request));
    },

    /** Signs in with the code, as typed, and turns sync on. The first sync continues after this resolves. */
    async verifyCode(email, code) {
      const request = { email: parseInput(emailSchema, email), code: parseInput(signInCodeSchema, code) };
      const { token, accountId } = await sendRequest(() => api.auth.verifyCode(request));
      if (!token || !accountId) throw new UserFacingError('Signing in did not work. Check your connection.');

      await scheduler.interrupt(async () => {
        await revokeCurrentToken();
        await credentialStorage.save({ token, accountId, email: request.email });
        await stores.sync.setState((state) => ({
          ...(state.email === request.email ? IDLE_STATE : SIGNED_OUT_STATE),
          enabled: true,
          status: 'syncing',
          email: request.email,
          isReceiptVerified: false,
        }));
      });
      scheduler.requestRun();
    },

    /**
     * Turns sync on or off, and keeps the sign-in. Turning it on throws PlanLimitError on the free plan, and gives the
     * status `signInRequired` when signed out. The sync continues after this resolves.
     */
    async setEnabled(enabled) {
      if (enabled) assertUnrestricted(findFeatureRestriction(notebook.isPremium(), UPGRADE_REASONS.sync));
      await scheduler.interrupt(() => stores.sync.setState({ ...IDLE_STATE, enabled }));
      const run = scheduler.requestRun();
      if (!enabled) await run;
    },

    /**
     * Cancels sync, discards its replies in flight, forgets the token and turns sync off. It works offline and keeps
     * the notebook with its pending changes. Once it resolves, sync writes nothing more.
     */
    signOut: () =>
      scheduler.interrupt(async () => {
        await revokeCurrentToken();
        await clearSignIn();
      }),

    /**
     * Deletes the account with its records and photos from the server, then signs out. The notebook on this phone and
     * the store subscription stay. With an expired sign-in it throws, and the status becomes `signInRequired`.
     */
    async deleteCloudAccount() {
      try {
        await sendRequest(api.account.deleteAccount);
      } catch (error) {
        if (hasStatus(error.cause, 401)) {
          await scheduler.interrupt(async () => {
            await credentialStorage.clear();
            stores.sync.setState({ ...IDLE_STATE, status: 'signInRequired' });
          });
        }
        throw error;
      }
      await scheduler.interrupt(async () => {
        await clearSignIn();
        await bindNotebook(notebook, null);
      });
    },

    /**
     * Answers the question `otherAccount`; signOut cancels it. The sync continues after this resolves.
     * @param {'merge' | 'replace'} answer `replace` erases this phone's notebook and downloads the account's
     */
    answerOtherAccount: (answer) =>
      answerQuestion('otherAccount', async () => {
        if (answer === 'replace') await deletion.eraseNotebook();
        await bindNotebook(notebook, (await credentialStorage.load()).accountId);
      }),

    /**
     * Answers the question `massRemoval`. The sync continues after this resolves.
     * @param {'remove' | 'keep'} answer `keep` uploads the records again
     */
    answerMassRemoval: (answer) =>
      answerQuestion('massRemoval', () => endFullPull({ notebook, photos }, answer === 'remove')),

    /** Clears `restoredRigs` after the angler has seen them. */
    dismissRestoredRigs: () => stores.sync.setState({ restoredRigs: [] }),

    /**
     * Returns the records that the server rejected and the photos whose upload failed. Put `rejectedCount` in the
     * query key.
     * @returns {Promise<import('./unsyncedRecords').RejectedRecord[]>}
     */
    listRejectedRecords: () => notebook.read(selectRejectedRecords),
  };
}
