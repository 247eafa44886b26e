import { selectEntities } from '../database/recordQueries';
import { selectFirstPhotos, selectRigMatches } from '../database/rigListQueries';
import { normalizeText } from '../domain/text';

const PAGE_SIZE = 20;

/** Lists, searches and filters rigs. */
export function createRigListService({ notebook }) {
  return {
    /** Returns `{ items: [{ rig, photo, totals }], nextCursor }`. */
    listRigs: ({ searchText = '', tag = null, sort = 'lastUsed', cursor = null } = {}) =>
      notebook.read(async (connection) => {
        const searchWords = normalizeText(searchText).split(' ').filter(Boolean);
        const criteria = { searchWords, tagKey: normalizeText(tag) || null, conditions: {} };
        const matches = await selectRigMatches(connection, criteria, { sort, cursor, limit: PAGE_SIZE + 1 });
        const pageMatches = matches.slice(0, PAGE_SIZE);
        const rigIds = pageMatches.map(({ rigId }) => rigId);
        const rigs = await selectEntities(connection, 'rig', rigIds);
        const photos = await selectFirstPhotos(connection, rigIds);
        return {
          items: pageMatches.map(({ rigId, totals }) => ({
            rig: rigs.find(({ id }) => id === rigId),
            photo: photos.find((photo) => photo.rigId === rigId) ?? null,
            totals,
          })),
          nextCursor: matches.length > PAGE_SIZE ? pageMatches.at(-1).cursor : null,
        };
      }),
  };
}
