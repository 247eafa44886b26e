import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { convertToMetres } from '../src/domain/depth';
import { CLARITY_LABELS, WIND_LABELS } from '../src/domain/labels';
import { createEmptyComponent, createEmptyRig } from '../src/domain/rigs';
import sampleRigs from './sampleRigs.json';
import { createSeededRandom } from './seededRandom';

const START_HOURS = { dawn: 6, morning: 9, midday: 12, afternoon: 15, dusk: 19 };
const PLACE_LABELS = ['Mill basin', 'North shore point', 'Below the weir', null];
const VARIANT_COLORS = ['Chartreuse', 'Pearl white', 'Firetiger', 'Black and blue'];
const NOTES = ['Slow retrieve along the weed edge.', 'Bites came right after the rain.', null, null];
const BATCH_SIZE = 2000;

const createConditions = (random) => ({
  clarity: random.pickItem(Object.keys(CLARITY_LABELS)),
  wind: random.pickItem(Object.keys(WIND_LABELS)),
  depthM: convertToMetres(random.getInteger(3, 26), 'ft'),
  timeOfDay: random.pickItem(Object.keys(START_HOURS)),
});

/** Converts an entry of sampleRigs.json to a rig entity. */
export function createSampleRig(sampleRig, createUuid, createdAt) {
  const components = sampleRig.components.map((fields, position) => ({
    ...createEmptyComponent(createUuid(), fields.type, position),
    ...fields,
  }));
  return { ...createEmptyRig(createUuid(), createdAt), ...sampleRig, components };
}

function createVariant(parent, random) {
  const color = random.pickItem(VARIANT_COLORS);
  const components = parent.components.map((component) => ({
    ...component,
    id: random.createUuid(),
    color: ['lure', 'bait'].includes(component.type) ? color : component.color,
  }));
  return { ...parent, id: random.createUuid(), parentRigId: parent.id, variantName: color, components };
}

/** Of each ten rigs, eight are the sample rigs and two are variants of the first two. */
function createRigs(rigCount, random, createdAt) {
  const rigs = [];
  for (let index = 0; index < rigCount; index++) {
    const sampleRig = sampleRigs[index % 10];
    const rig = sampleRig && {
      ...createSampleRig(sampleRig, random.createUuid, createdAt + index),
      name: index < 10 ? sampleRig.name : `${sampleRig.name} ${Math.floor(index / 10) + 1}`,
      placeLabel: random.pickItem(PLACE_LABELS),
      conditions: createConditions(random),
    };
    rigs.push(rig ?? createVariant(rigs[index - sampleRigs.length], random));
  }
  return rigs;
}

function createSession(rig, random, dayStart, utcOffsetMinutes) {
  const conditions = createConditions(random);
  const catches = random.getInteger(0, conditions.clarity === 'stained' ? 5 : 2);
  const misses = random.getInteger(0, 3);
  const minutes = random.getInteger(0, 59) - utcOffsetMinutes;
  return {
    id: random.createUuid(),
    rigId: rig.id,
    startedAt: dayStart + START_HOURS[conditions.timeOfDay] * millisecondsInHour + minutes * millisecondsInMinute,
    utcOffsetMinutes,
    durationMinutes: random.pickItem([null, 90, 120, 240]),
    catches,
    bites: catches + misses,
    misses,
    catchNotes: catches > 0 ? `${rig.species}, ${random.getInteger(28, 55)} cm` : null,
    confidence: random.getInteger(2, 5),
    conditions,
    notes: random.pickItem(NOTES),
  };
}

/** Adds generated rigs and sessions, whatever the plan. The same options give the same records. */
export async function loadSampleNotebook(
  { adapters, notebook },
  { rigCount = 10, sessionCount = 90, dayCount = 365, seed = 1 } = {},
) {
  const random = createSeededRandom(seed);
  const now = adapters.clock.now();
  const today = now - (now % millisecondsInDay);
  const utcOffsetMinutes = adapters.clock.getUtcOffsetMinutes(now);

  const rigs = createRigs(rigCount, random, today - (dayCount + 1) * millisecondsInDay);
  const sessions = Array.from({ length: sessionCount }, () =>
    createSession(
      random.pickItem(rigs),
      random,
      today - random.getInteger(1, dayCount) * millisecondsInDay,
      utcOffsetMinutes,
    ),
  );
  await notebook.write(async (transaction) => {
    await notebook.saveEntities(transaction, 'rig', rigs);
    for (let index = 0; index < sessions.length; index += BATCH_SIZE) {
      await notebook.saveEntities(transaction, 'session', sessions.slice(index, index + BATCH_SIZE));
    }
  });
  return { rigs, sessions };
}
