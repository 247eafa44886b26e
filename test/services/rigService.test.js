import { randomUUID } from 'node:crypto';
import { setPremium } from '../../dev/fakes/fakeBilling';
import { createEmptyComponent } from '../../src/domain/rigs';
import { addDraftPhoto, addRig, addSession, buildRig } from '../support/builders';
import { openTestServices } from '../support/testDevice';

/** Saves a rig as the editor does: edit receives the stored `{ rig, photos }` and returns the changed parts. */
async function editRig(services, rigId, edit) {
  const initial = await services.rigs.getRig(rigId);
  await services.rigs.saveRig({ ...initial, initial, ...(await edit(initial)) });
  return services.rigs.getRig(rigId);
}

describe('saveRig', () => {
  test('stores every field', async () => {
    const services = await openTestServices({ isPremium: true });
    const rig = buildRig({
      species: 'Äsche 🐟',
      tags: ["o'clock", '"deep"'],
      notes: 'Line 1\nLine 2',
      conditions: { clarity: 'stained', depthM: 3.81 },
      components: [{ type: 'float', color: 'red', attachmentType: 'sliding', lengthText: '45 cm' }],
    });
    await services.rigs.saveRig({ rig });
    expect((await services.rigs.getRig(rig.id)).rig).toMatchObject(rig);
  });

  test('rejects a rig without a name', async () => {
    const services = await openTestServices();
    await expect(addRig(services, { name: '' })).rejects.toMatchObject({
      issues: [{ path: 'name', message: 'Give this rig a name.' }],
    });
  });

  test('keeps both photos, at their versions, when the rig is renamed', async () => {
    const services = await openTestServices({ isPremium: true });
    const { id } = await addRig(services, { photoCount: 2 });
    const { photos } = await services.rigs.getRig(id);
    const saved = await editRig(services, id, ({ rig }) => ({ rig: { ...rig, name: 'Renamed' } }));
    expect(saved.photos).toEqual(photos);
  });

  test('does not overwrite a concurrent rig edit when the form changed only a caption', async () => {
    const services = await openTestServices();
    const { id } = await addRig(services, { photoCount: 1 });
    const saved = await editRig(services, id, async ({ photos }) => {
      await editRig(services, id, ({ rig }) => ({ rig: { ...rig, name: 'Concurrent name' } }));
      return { photos: [{ ...photos[0], caption: 'Caption' }] };
    });
    expect([saved.rig.name, saved.photos[0].caption]).toEqual(['Concurrent name', 'Caption']);
  });

  test('restores the photos of a rig that was deleted while its form was open', async () => {
    const services = await openTestServices();
    const { id } = await addRig(services, { photoCount: 1 });
    const saved = await editRig(services, id, () => services.deletion.deleteRig(id));
    expect(saved.photos).toHaveLength(1);
  });

  test('stores the photo order', async () => {
    const services = await openTestServices({ isPremium: true });
    const { id } = await addRig(services, { photoCount: 3 });
    const reversedPhotos = (await services.rigs.getRig(id)).photos.reverse();
    const saved = await editRig(services, id, () => ({ photos: reversedPhotos }));
    expect(saved.photos.map((photo) => photo.id)).toEqual(reversedPhotos.map((photo) => photo.id));
  });

  test('rejects a 21st photo', async () => {
    const services = await openTestServices({ isPremium: true });
    await expect(addRig(services, { photoCount: 21 })).rejects.toThrow('at most 20 photos');
  });

  test('advances updatedAt when the clock goes back', async () => {
    const services = await openTestServices();
    const { id, updatedAt } = await addRig(services);
    services.adapters.clock.setTime(updatedAt - 60000);
    const saved = await editRig(services, id, ({ rig }) => ({ rig: { ...rig, name: 'Renamed' } }));
    expect(saved.rig.updatedAt).toBe(updatedAt + 1);
  });
});

describe('on the free plan', () => {
  test('only three of five concurrent saves create a rig', async () => {
    const services = await openTestServices();
    await Promise.allSettled(Array.from({ length: 5 }, () => addRig(services)));
    expect((await services.rigs.getUsage()).rigCount).toBe(3);
  });

  test('a refused second photo rolls back the rig', async () => {
    const services = await openTestServices();
    await expect(addRig(services, { photoCount: 2 })).rejects.toMatchObject({ reason: 'photoLimit' });
    expect((await services.rigs.getUsage()).rigCount).toBe(0);
  });

  test('the one photo can be replaced', async () => {
    const services = await openTestServices();
    const { id } = await addRig(services, { photoCount: 1 });
    const photo = await addDraftPhoto(services, 'draft');
    expect((await editRig(services, id, () => ({ photos: [photo] }))).photos).toMatchObject([photo]);
  });

  test.each([
    [{ type: 'swivel' }, 'componentType'],
    [{ type: 'float' }, 'componentType'],
    [{ type: 'hook', material: 'steel' }, 'componentField'],
    [{ type: 'weight', size: '5 g' }, 'componentField'],
    [{ type: 'bait', color: 'red' }, 'componentField'],
  ])('the component %j is refused with %s', async (component, reason) => {
    const services = await openTestServices();
    await expect(addRig(services, { components: [component] })).rejects.toMatchObject({ reason });
  });

  test('a variant is refused', async () => {
    const services = await openTestServices();
    const { id } = await addRig(services);
    await expect(services.rigs.createVariant({ parentRigId: id, variantName: 'Dark' })).rejects.toMatchObject({
      reason: 'variants',
    });
  });
});

describe('after a lapse', () => {
  async function addRigAndLapse() {
    const services = await openTestServices({ isPremium: true });
    const { id } = await addRig(services, { components: [{ type: 'swivel', material: 'brass' }] });
    await setPremium(services, false);
    return { services, id };
  }

  test('a locked field that has a value stays editable', async () => {
    const { services, id } = await addRigAndLapse();
    const saved = await editRig(services, id, ({ rig }) => ({
      rig: { ...rig, components: [{ ...rig.components[0], material: 'steel' }] },
    }));
    expect(saved.rig.components[0].material).toBe('steel');
  });

  test('a second locked component is refused', async () => {
    const { services, id } = await addRigAndLapse();
    const addSwivel = ({ rig }) => ({
      rig: { ...rig, components: [...rig.components, createEmptyComponent(randomUUID(), 'swivel', 1)] },
    });
    await expect(editRig(services, id, addSwivel)).rejects.toMatchObject({ reason: 'componentType' });
  });
});

describe('createVariant', () => {
  test('copies components and photo references under new ids, and no session', async () => {
    const services = await openTestServices({ isPremium: true });
    const { id } = await addRig(services, { photoCount: 1, components: [{ type: 'lure', color: 'white' }] });
    await addSession(services, id);
    const parent = await services.rigs.getRig(id);

    const variant = await services.rigs.getRig(
      await services.rigs.createVariant({ parentRigId: id, variantName: ' Dark ' }),
    );

    expect(variant).toMatchObject({
      rig: {
        parentRigId: id,
        variantName: 'Dark',
        components: [{ color: 'white', id: expect.not.stringMatching(parent.rig.components[0].id) }],
      },
      photos: [{ contentHash: parent.photos[0].contentHash, id: expect.not.stringMatching(parent.photos[0].id) }],
      totals: { sessionCount: 0 },
    });
  });

  test.each(['black and WHITE ', '  '])('rejects the name "%s" beside "Black & White"', async (variantName) => {
    const services = await openTestServices({ isPremium: true });
    const { id } = await addRig(services);
    await services.rigs.createVariant({ parentRigId: id, variantName: 'Black & White' });
    await expect(services.rigs.createVariant({ parentRigId: id, variantName })).rejects.toMatchObject({
      issues: [{ path: 'variantName' }],
    });
  });
});
