import { deleteDraft } from '../database/draftQueries';
import { selectChildEntities, selectEntities, selectLiveEntity } from '../database/recordQueries';
import { selectRigTotals, selectUsage, selectVariants } from '../database/rigQueries';
import { UserFacingError, ValidationError } from '../domain/errors';
import { MAX_PHOTO_COUNT } from '../domain/limits';
import { assignPhotoPositions, findPhotoChanges } from '../domain/photos';
import {
  assertUnrestricted,
  findComponentRestriction,
  findFeatureRestriction,
  findPhotoRestriction,
  UPGRADE_REASONS,
} from '../domain/plan';
import { hasSameContent } from '../domain/records';
import { MISSING_VARIANT_NAME_MESSAGE } from '../domain/rigForm';
import { cleanText, normalizeText } from '../domain/text';

async function assertValidVariantName(connection, { id, parentRigId, variantName }) {
  const createError = (message) => new ValidationError([{ path: 'variantName', message }]);
  const key = normalizeText(variantName);
  if (!key) throw createError(MISSING_VARIANT_NAME_MESSAGE);
  const siblings = await selectVariants(connection, parentRigId);
  if (siblings.some((sibling) => sibling.id !== id && normalizeText(sibling.variantName) === key)) {
    throw createError('This rig already has a variant with that name.');
  }
}

/** Reads and writes single rigs with their photos. */
export function createRigService({ adapters, notebook }) {
  async function saveRigRecord(transaction, rig, initialRig) {
    const [storedRig] = await selectEntities(transaction, 'rig', [rig.id]);
    const isLive = storedRig?.deletedAt === null;
    if (isLive && hasSameContent('rig', rig, initialRig ?? storedRig)) return;

    if (!isLive) await notebook.assertCapacity(transaction, { rigCount: 1 });
    assertUnrestricted(findComponentRestriction(notebook.isPremium(), rig.components, storedRig?.components ?? []));
    // Sync can merge two variants of one name, and both must stay editable.
    if (rig.parentRigId && rig.variantName !== storedRig?.variantName) await assertValidVariantName(transaction, rig);
    await notebook.saveEntities(transaction, 'rig', [rig]);
  }

  async function savePhotoRecords(transaction, rigId, photos, initialPhotos) {
    const positionedPhotos = assignPhotoPositions(photos).map((photo) => ({ ...photo, rigId }));
    const { changedPhotos, removedIds } = findPhotoChanges(initialPhotos, positionedPhotos);
    const storedPhotos = await selectChildEntities(transaction, 'photo', rigId);
    const removedPhotos = storedPhotos.filter(({ id }) => removedIds.includes(id));
    const keptCount = storedPhotos.length - removedPhotos.length;
    const addedCount = changedPhotos.filter(({ id }) => !storedPhotos.some((stored) => stored.id === id)).length;

    assertUnrestricted(findPhotoRestriction(notebook.isPremium(), keptCount, addedCount));
    if (addedCount > 0 && keptCount + addedCount > MAX_PHOTO_COUNT) {
      throw new ValidationError([{ path: 'photos', message: `A rig holds at most ${MAX_PHOTO_COUNT} photos.` }]);
    }
    await notebook.saveEntities(transaction, 'photo', changedPhotos);
    await notebook.saveEntities(transaction, 'photo', removedPhotos, await notebook.getCorrectedNow(transaction));
  }

  async function selectRigWithPhotos(connection, rigId) {
    const rig = await selectLiveEntity(connection, 'rig', rigId);
    return rig && { rig, photos: await selectChildEntities(connection, 'photo', rigId) };
  }

  return {
    /** Returns `{ rigCount, sessionCount }` of the live records. */
    getUsage: () => notebook.read(selectUsage),

    /** Returns `{ rig, photos, totals }`, or null if the rig is absent or deleted. */
    getRig: (rigId) =>
      notebook.read(async (connection) => {
        const rigWithPhotos = await selectRigWithPhotos(connection, rigId);
        return rigWithPhotos && { ...rigWithPhotos, totals: await selectRigTotals(connection, rigId) };
      }),

    /**
     * Creates or updates a rig and deletes its draft. Only records that differ from `initial` are written, so changes
     * that sync applied to the others meanwhile stay.
     * @param {object} form
     * @param {object} form.rig
     * @param {{ id: string, contentHash: string, caption: string | null, position?: number }[]} [form.photos] in order
     * @param {{ rig: object, photos: object[] } | null} [form.initial] the result of getRig when the form opened
     * @param {string | null} [form.draftKey]
     */
    saveRig: ({ rig, photos = [], initial = null, draftKey = null }) =>
      notebook.write(async (transaction) => {
        // A rig that was deleted while its form was open is written whole, its photos included.
        const base = (await selectLiveEntity(transaction, 'rig', rig.id)) && initial;
        await saveRigRecord(transaction, rig, base?.rig);
        await savePhotoRecords(transaction, rig.id, photos, base?.photos ?? []);
        if (draftKey) await deleteDraft(transaction, draftKey);
      }),

    /**
     * Copies a rig as a variant that shares its photo files and has no sessions. Returns the new rig's id.
     * @param {object} request
     * @param {{ rig: object, photos: object[] }} [request.source] unsaved form content to copy instead of the parent's
     */
    createVariant: ({ parentRigId, variantName, source, draftKey = null }) =>
      notebook.write(async (transaction) => {
        assertUnrestricted(findFeatureRestriction(notebook.isPremium(), UPGRADE_REASONS.variants));
        const original = source ?? (await selectRigWithPhotos(transaction, parentRigId));
        if (!original) throw new UserFacingError('This rig has been deleted.');

        const copyWithNewId = (entity) => ({ ...entity, id: adapters.crypto.createUuid() });
        const variant = {
          ...copyWithNewId(original.rig),
          parentRigId,
          variantName: cleanText(variantName),
          createdAt: adapters.clock.now(),
          components: original.rig.components.map(copyWithNewId),
        };
        await saveRigRecord(transaction, variant, null);
        await savePhotoRecords(transaction, variant.id, original.photos.map(copyWithNewId), []);
        if (draftKey) await deleteDraft(transaction, draftKey);
        return variant.id;
      }),
  };
}
