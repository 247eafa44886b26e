import { compactDatabase } from '../database/deletionQueries';
import { describeError, UserFacingError } from '../domain/errors';

/**
 * Signs out of sync, erases the notebook and resets the list filters. The entitlement and the settings stay.
 * @param {object} services
 * @param {{ includesCloudCopy: boolean }} options if the cloud copy is not deleted, the notebook is not erased either
 */
export async function deleteAllData({ stores, notebook, deletion, sync }, { includesCloudCopy }) {
  if (includesCloudCopy) {
    await sync.deleteCloudAccount().catch((cause) => {
      throw new UserFacingError(
        `Your cloud copy couldn’t be deleted, so nothing on this phone was erased. ${describeError(cause)}`,
        { cause },
      );
    });
  }
  await sync.signOut();
  await deletion.eraseNotebook();
  await notebook.read(compactDatabase);
  stores.rigFilters.setState(stores.rigFilters.getInitialState(), true);
}
