import { assert, asyncProperty, constantFrom, option, record } from 'fast-check';
import { loadSampleNotebook } from '../../dev/sampleNotebook';
import { listDepthRanges } from '../../src/domain/depthRanges';
import { createSearchText, formatRigName } from '../../src/domain/rigs';
import { createSortKey, normalizeText } from '../../src/domain/text';
import { openTestServices } from '../support/testDevice';

const createOptionalChoice = (...values) => option(constantFrom(...values), { freq: 2 });
const sumField = (sessions, field) => sessions.reduce((sum, session) => sum + (session[field] ?? 0), 0);

const sortArbitrary = constantFrom('lastUsed', 'name', 'newest', 'catchRate');
// Each filter is absent from about half of the cases, and null in half of the rest, so that many span several pages.
const filtersArbitrary = record(
  {
    searchText: constantFrom('', 'e', 'ROD hook', 'basin mill', '1', '%'),
    tag: createOptionalChoice('River', 'finesse'),
    species: createOptionalChoice('PIKE', 'Largemouth bass'),
    style: createOptionalChoice('spin', 'bait'),
    clarity: createOptionalChoice('clear', 'stained'),
    wind: createOptionalChoice('calm', 'strong'),
    timeOfDay: createOptionalChoice('dawn', 'dusk'),
    depthRange: createOptionalChoice(...listDepthRanges('m'), ...listDepthRanges('ft')),
  },
  { requiredKeys: [] },
);

function isRigMatch(rig, { searchText = '', tag, species, style }) {
  return (
    searchText.split(' ').every((word) => createSearchText(rig).includes(normalizeText(word))) &&
    (!tag || rig.tags.map(normalizeText).includes(normalizeText(tag))) &&
    (!species || normalizeText(rig.species) === normalizeText(species)) &&
    (!style || rig.style === style)
  );
}

function isSessionMatch({ conditions }, { depthRange, ...filters }) {
  return (
    ['clarity', 'wind', 'timeOfDay'].every((name) => !filters[name] || conditions[name] === filters[name]) &&
    (!depthRange || (conditions.depthM >= depthRange.minimumM && conditions.depthM < (depthRange.maximumM ?? Infinity)))
  );
}

function calculateTotals(sessions) {
  const timedSessions = sessions.filter(({ durationMinutes }) => durationMinutes !== null);
  return {
    sessionCount: sessions.length,
    catchCount: sumField(sessions, 'catches'),
    biteCount: sumField(sessions, 'bites'),
    missCount: sumField(sessions, 'misses'),
    confidenceSum: sumField(sessions, 'confidence'),
    timedMinutes: sumField(timedSessions, 'durationMinutes'),
    timedCatchCount: sumField(timedSessions, 'catches'),
  };
}

function compareKeys(leftKeys, rightKeys) {
  const index = leftKeys.findIndex((key, keyIndex) => key !== rightKeys[keyIndex]);
  return leftKeys[index] < rightKeys[index] ? -1 : 1;
}

/** The naive reference: filters, totals and sorts every record in memory. */
function listExpectedItems({ rigs, sessions }, filters, sort) {
  const hasConditions = filters.clarity || filters.wind || filters.timeOfDay || filters.depthRange;
  const ascendingItems = rigs
    .filter((rig) => isRigMatch(rig, filters))
    .map((rig) => {
      const rigSessions = sessions.filter(({ rigId }) => rigId === rig.id);
      const totals = calculateTotals(rigSessions.filter((session) => isSessionMatch(session, filters)));
      const keysBySort = {
        lastUsed: [Math.max(rig.createdAt, ...rigSessions.map(({ startedAt }) => startedAt))],
        name: [createSortKey(formatRigName(rig))],
        newest: [rig.createdAt],
        catchRate: [totals.sessionCount > 0 ? totals.catchCount / totals.sessionCount : -1, totals.sessionCount],
      };
      return { rigId: rig.id, totals, keys: [...keysBySort[sort], rig.id] };
    })
    .filter(({ totals }) => !hasConditions || totals.sessionCount > 0)
    .sort((left, right) => compareKeys(left.keys, right.keys))
    .map(({ rigId, totals }) => ({ rigId, totals }));
  return sort === 'name' ? ascendingItems : ascendingItems.reverse();
}

async function listAllPages(rigList, request) {
  const items = [];
  let cursor = null;
  do {
    const page = await rigList.listRigs({ ...request, cursor });
    items.push(...page.items.map(({ rig, totals }) => ({ rigId: rig.id, totals })));
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Loads a sample notebook, deletes some records, and returns those that remain. */
async function loadNotebookWithTombstones(services) {
  const { rigs, sessions } = await loadSampleNotebook(services, { rigCount: 75, sessionCount: 220 });
  for (const { id } of sessions.splice(0, 20)) await services.deletion.deleteSession(id);
  for (const { id } of rigs.splice(0, 5)) await services.deletion.deleteRig(id);
  return { rigs, sessions };
}

test('the pages and the count of any filters and sort equal a naive reference', async () => {
  const services = await openTestServices({ isPremium: true });
  const records = await loadNotebookWithTombstones(services);

  await assert(
    asyncProperty(filtersArbitrary, sortArbitrary, async (filters, sort) => {
      const expectedItems = listExpectedItems(records, filters, sort);
      expect(await listAllPages(services.rigList, { ...filters, sort })).toEqual(expectedItems);
      expect(await services.rigList.countRigs(filters)).toBe(expectedItems.length);
    }),
    { numRuns: 200 },
  );
});
