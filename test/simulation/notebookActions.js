// What the angler does in the notebook. Each action takes (simulation, device, records), where records is the
// device's content, and does nothing if no record suits it.
import { UserFacingError } from '../../src/domain/errors';
import { MAX_COMPONENT_COUNT, MAX_LENGTHS } from '../../src/domain/limits';
import { addDraftPhoto, buildRig, buildSession } from '../support/builders';
import { createJpegBytes } from '../support/testDevice';

const LARGE_RIG_TAG = 'large';
/** Three large rigs exceed one push batch and one pull page. */
const LARGE_RIG_COUNT = 3;

function pickRecord({ random }, records, type, isLive = true) {
  return random.pickItem(records.filter((record) => record.type === type && (record.deletedAt === null) === isLive));
}

/** Returns an action that runs perform(simulation, services, id, records) on a random record. */
const withRecord = (type, isLive, perform) => (simulation, device, records) => {
  const record = pickRecord(simulation, records, type, isLive);
  return record && perform(simulation, device.services, record.id, records, device);
};

/** Returns an action that opens a random rig in the editor and saves it with the result of change. */
const withRigForm = (change) =>
  withRecord('rig', true, async (simulation, services, rigId, records, device) => {
    const initial = await services.rigs.getRig(rigId);
    const changes = await change(simulation, initial, device);
    await services.rigs.saveRig({ ...initial, ...changes, initial, draftKey: rigId });
  });

/** Returns an action that opens a random session and saves it with the result of change. */
const withSessionForm = (change) =>
  withRecord('session', true, async (simulation, { sessions }, sessionId, records) => {
    const session = (await sessions.getSession(sessionId))?.session;
    if (session) await sessions.saveSession({ session: { ...session, ...change(simulation, records) } });
  });

function buildLargeComponents({ random }) {
  const fillField = (field) => [field, '🎣'.repeat(MAX_LENGTHS[field])];
  const fields = Object.fromEntries(['description', 'color', 'size', 'material', 'lengthText'].map(fillField));
  return Array.from({ length: MAX_COMPONENT_COUNT }, () => ({ id: random.createUuid(), type: 'other', ...fields }));
}

function createRig(simulation, { services }, records, fields) {
  const rig = buildRig({ id: simulation.random.createUuid(), name: simulation.createMarker(), ...fields });
  return services.rigs.saveRig({ rig });
}

async function createLargeRigs(simulation, device, records) {
  if (simulation.hasLargeRigs) return;
  simulation.hasLargeRigs = true;
  for (let index = 0; index < LARGE_RIG_COUNT; index++) {
    await createRig(simulation, device, records, {
      tags: [LARGE_RIG_TAG],
      components: buildLargeComponents(simulation),
    });
  }
}

const editRig = withRigForm((simulation, { rig }) => ({ rig: { ...rig, name: simulation.createMarker() } }));

const addPhoto = withRigForm(async (simulation, { rig, photos }, device) => {
  const photo = await addDraftPhoto(device.services, rig.id, createJpegBytes(simulation.createMarker()));
  device.heldHashes.add(photo.contentHash);
  return { photos: [...photos, { ...photo, id: simulation.random.createUuid() }] };
});

const editCaption = withRigForm((simulation, { photos }) => ({
  photos: photos.map((photo, index) => (index === 0 ? { ...photo, caption: simulation.createMarker() } : photo)),
}));

const removePhoto = withRigForm((simulation, { photos }) => ({ photos: photos.slice(1) }));

const createVariant = withRecord('rig', true, async (simulation, { rigs }, parentRigId) => {
  // More large rigs would put several batches in flight at once, in an order that the seed does not control.
  if ((await rigs.getRig(parentRigId)).rig.tags.includes(LARGE_RIG_TAG)) return;
  await rigs.createVariant({ parentRigId, variantName: simulation.createMarker() });
});

const createSession = withRecord('rig', true, (simulation, { sessions }, rigId) => {
  const fields = { id: simulation.random.createUuid(), notes: simulation.createMarker(), startedAt: 0 };
  return sessions.saveSession({ session: buildSession(rigId, fields) });
});

const editSession = withSessionForm((simulation) => ({ notes: simulation.createMarker() }));

const moveSession = withSessionForm((simulation, records) => ({
  notes: simulation.createMarker(),
  rigId: pickRecord(simulation, records, 'rig').id,
}));

const deleteRig = withRecord('rig', true, (simulation, { deletion }, id) => deletion.deleteRig(id));
const undoRigDeletion = withRecord('rig', false, (simulation, { deletion }, id) => deletion.restoreRig(id));
const deleteSession = withRecord('session', true, (simulation, { deletion }, id) => deletion.deleteSession(id));

const undoSessionDeletion = withRecord('session', false, (simulation, { deletion }, id) =>
  deletion.restoreSession(id).catch((error) => {
    // The app refuses while the session's rig is deleted.
    if (!(error instanceof UserFacingError)) throw error;
  }),
);

/** Each action with its relative frequency. */
export const NOTEBOOK_ACTIONS = [
  { name: 'createRig', weight: 8, perform: createRig },
  { name: 'createLargeRigs', weight: 0.5, perform: createLargeRigs },
  { name: 'editRig', weight: 16, perform: editRig },
  { name: 'createVariant', weight: 3, perform: createVariant },
  { name: 'addPhoto', weight: 7, perform: addPhoto },
  { name: 'editCaption', weight: 4, perform: editCaption },
  { name: 'removePhoto', weight: 3, perform: removePhoto },
  { name: 'createSession', weight: 16, perform: createSession },
  { name: 'editSession', weight: 12, perform: editSession },
  { name: 'moveSession', weight: 4, perform: moveSession },
  { name: 'deleteRig', weight: 10, perform: deleteRig },
  { name: 'undoRigDeletion', weight: 5, perform: undoRigDeletion },
  { name: 'deleteSession', weight: 6, perform: deleteSession },
  { name: 'undoSessionDeletion', weight: 4, perform: undoSessionDeletion },
];
