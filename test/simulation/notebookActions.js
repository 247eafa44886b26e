// What the angler does in the notebook.
import { UserFacingError } from '../../src/domain/errors';
import { MAX_COMPONENT_COUNT, MAX_LENGTHS } from '../../src/domain/limits';
import { addDraftPhoto, buildRig, buildSession } from '../support/builders';
import { createJpegBytes } from '../support/testDevice';

const LARGE_RIG_TAG = 'large';
/** Three large rigs exceed one push batch and one pull page. */
const LARGE_RIG_COUNT = 3;

const isLive = (expectedType) => (record) => record.type === expectedType && record.deletedAt === null;
const isDeleted = (expectedType) => (record) => record.type === expectedType && record.deletedAt !== null;
// More large rigs would put several batches in flight at once, in an order that the seed does not control.
const isSmallLiveRig = (record) => isLive('rig')(record) && !record.content.tags.includes(LARGE_RIG_TAG);

/** Opens a rig in the editor and saves it with the fields that change({ rig, photos }) returns. */
async function saveRigForm({ rigs }, rigId, change) {
  const initial = await rigs.getRig(rigId);
  if (initial) await rigs.saveRig({ ...initial, ...(await change(initial)), initial, draftKey: rigId });
}

async function saveSessionForm({ sessions }, sessionId, changes) {
  const session = (await sessions.getSession(sessionId))?.session;
  if (session) await sessions.saveSession({ session: { ...session, ...changes } });
}

function createRig({ simulation, services }, fields) {
  const rig = buildRig({ id: simulation.random.createUuid(), name: simulation.createMarker(), ...fields });
  return services.rigs.saveRig({ rig });
}

async function createLargeRigs(context) {
  const { simulation } = context;
  if (simulation.hasLargeRigs) return;
  simulation.hasLargeRigs = true;
  const fillField = (field) => [field, '🎣'.repeat(MAX_LENGTHS[field])];
  const fields = Object.fromEntries(['description', 'color', 'size', 'material', 'lengthText'].map(fillField));
  const buildComponent = () => ({ id: simulation.random.createUuid(), type: 'other', ...fields });
  for (let index = 0; index < LARGE_RIG_COUNT; index++) {
    const components = Array.from({ length: MAX_COMPONENT_COUNT }, buildComponent);
    await createRig(context, { tags: [LARGE_RIG_TAG], components });
  }
}

const editRig = ({ simulation, services, target }) =>
  saveRigForm(services, target.id, ({ rig }) => ({ rig: { ...rig, name: simulation.createMarker() } }));

const createVariant = ({ simulation, services, target }) =>
  services.rigs.createVariant({ parentRigId: target.id, variantName: simulation.createMarker() });

const addPhoto = ({ simulation, device, services, target }) =>
  saveRigForm(services, target.id, async ({ photos }) => {
    const photo = await addDraftPhoto(services, target.id, createJpegBytes(simulation.createMarker()));
    device.heldHashes.add(photo.contentHash);
    return { photos: [...photos, { ...photo, id: simulation.random.createUuid() }] };
  });

const editCaption = ({ simulation, services, target }) =>
  saveRigForm(services, target.content.rigId, ({ photos }) => ({
    photos: photos.map((photo) => (photo.id === target.id ? { ...photo, caption: simulation.createMarker() } : photo)),
  }));

const removePhoto = ({ services, target }) =>
  saveRigForm(services, target.content.rigId, ({ photos }) => ({
    photos: photos.filter(({ id }) => id !== target.id),
  }));

function createSession({ simulation, services, target }) {
  const fields = { id: simulation.random.createUuid(), notes: simulation.createMarker(), startedAt: 0 };
  return services.sessions.saveSession({ session: buildSession(target.id, fields) });
}

const editSession = ({ simulation, services, target }) =>
  saveSessionForm(services, target.id, { notes: simulation.createMarker() });

const moveSession = ({ simulation, services, target, records }) =>
  saveSessionForm(services, target.id, {
    notes: simulation.createMarker(),
    rigId: simulation.random.pickItem(records.filter(isLive('rig')))?.id,
  });

const deleteRig = ({ services, target }) => services.deletion.deleteRig(target.id);
const undoRigDeletion = ({ services, target }) => services.deletion.restoreRig(target.id);
const deleteSession = ({ services, target }) => services.deletion.deleteSession(target.id);

const undoSessionDeletion = ({ services, target }) =>
  services.deletion.restoreSession(target.id).catch((error) => {
    // The app refuses while the session's rig is deleted.
    if (!(error instanceof UserFacingError)) throw error;
  });

/**
 * Each action with its relative frequency. `perform` takes `{ simulation, device, services, records, target }`, where
 * records is the device's content, and target is one of them for which isTarget is true.
 */
export const NOTEBOOK_ACTIONS = [
  { weight: 3, perform: createRig },
  { weight: 0.2, perform: createLargeRigs },
  { weight: 14, perform: editRig, isTarget: isLive('rig') },
  { weight: 2, perform: createVariant, isTarget: isSmallLiveRig },
  { weight: 7, perform: addPhoto, isTarget: isLive('rig') },
  { weight: 4, perform: editCaption, isTarget: isLive('photo') },
  { weight: 3, perform: removePhoto, isTarget: isLive('photo') },
  { weight: 12, perform: createSession, isTarget: isLive('rig') },
  { weight: 12, perform: editSession, isTarget: isLive('session') },
  { weight: 4, perform: moveSession, isTarget: isLive('session') },
  { weight: 9, perform: deleteRig, isTarget: isLive('rig') },
  { weight: 5, perform: undoRigDeletion, isTarget: isDeleted('rig') },
  { weight: 6, perform: deleteSession, isTarget: isLive('session') },
  { weight: 4, perform: undoSessionDeletion, isTarget: isDeleted('session') },
];
