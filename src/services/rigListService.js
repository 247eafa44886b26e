import { selectEntities, selectLiveEntity } from '../database/recordQueries';
import { selectFirstPhotos, selectRigMatchCount, selectRigMatches, selectTermLabels } from '../database/rigListQueries';
import { selectRigTotals, selectVariants } from '../database/rigQueries';
import { assertUnrestricted } from '../domain/plan';
import { findFilterRestriction, splitSearchWords } from '../domain/rigFilters';
import { normalizeText } from '../domain/text';

const PAGE_SIZE = 20;

/**
 * @typedef {import('../domain/rigFilters').RigFilters} RigFilters
 * @typedef {{ rig: object, photo: object | null, totals: import('../domain/figures').Totals }} RigItem
 */

/** Adds each rig's first photo to `{ rig, totals }` objects. */
async function attachFirstPhotos(connection, items) {
  const rigIds = items.map(({ rig }) => rig.id);
  const photos = await selectFirstPhotos(connection, rigIds);
  return items.map((item) => ({ ...item, photo: photos.find(({ rigId }) => rigId === item.rig.id) ?? null }));
}

async function loadRigItems(connection, rigs) {
  const items = [];
  for (const rig of rigs) items.push({ rig, totals: await selectRigTotals(connection, rig.id) });
  return attachFirstPhotos(connection, items);
}

/** Lists, searches and filters rigs. */
export function createRigListService({ notebook }) {
  function createCriteria(filters) {
    assertUnrestricted(findFilterRestriction(notebook.isPremium(), filters));
    const { searchText, tag, species, style, clarity, wind, timeOfDay, depthRange } = filters;
    return {
      searchWords: splitSearchWords(searchText),
      tagKey: normalizeText(tag) || null,
      speciesKey: normalizeText(species) || null,
      style,
      conditions: { clarity, wind, timeOfDay, minimumM: depthRange?.minimumM, maximumM: depthRange?.maximumM },
    };
  }

  return {
    /**
     * Returns one page of the matching rigs. With a condition filter, totals cover only the matching sessions.
     * @param {Partial<RigFilters> & { sort?: string, cursor?: unknown }} [request] sort is a key of RIG_SORT_LABELS
     * @returns {Promise<{ items: RigItem[], nextCursor: unknown }>} a cursor is null at both ends
     */
    listRigs: ({ sort = 'lastUsed', cursor = null, ...filters } = {}) =>
      notebook.read(async (connection) => {
        const page = { sort, cursor, limit: PAGE_SIZE + 1 };
        const matches = await selectRigMatches(connection, createCriteria(filters), page);
        const pageMatches = matches.slice(0, PAGE_SIZE);
        const rigIds = pageMatches.map(({ rigId }) => rigId);
        const rigs = await selectEntities(connection, 'rig', rigIds);
        const items = pageMatches.map(({ rigId, totals }) => ({ rig: rigs.find(({ id }) => id === rigId), totals }));
        return {
          items: await attachFirstPhotos(connection, items),
          nextCursor: matches.length > PAGE_SIZE ? pageMatches.at(-1).cursor : null,
        };
      }),

    /**
     * Returns the count of the matching rigs.
     * @param {Partial<RigFilters>} filters
     */
    countRigs: (filters) => notebook.read((connection) => selectRigMatchCount(connection, createCriteria(filters))),

    /** Returns `{ rigCount, tags, species }` of the live rigs. Both lists start with the most used text. */
    getFilterOptions: () =>
      notebook.read(async (connection) => ({
        rigCount: await selectRigMatchCount(connection, createCriteria({})),
        tags: await selectTermLabels(connection, 'tag'),
        species: await selectTermLabels(connection, 'species'),
      })),

    /**
     * Returns the live parent and the live variants of a rig.
     * @returns {Promise<{ parent: RigItem | null, variants: RigItem[] }>}
     */
    getRelatedRigs: (rigId) =>
      notebook.read(async (connection) => {
        const rig = await selectLiveEntity(connection, 'rig', rigId);
        const parentRig = rig?.parentRigId && (await selectLiveEntity(connection, 'rig', rig.parentRigId));
        const [parent] = parentRig ? await loadRigItems(connection, [parentRig]) : [null];
        return { parent, variants: await loadRigItems(connection, await selectVariants(connection, rigId)) };
      }),
  };
}
