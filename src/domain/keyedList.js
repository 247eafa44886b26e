// A keyed list is `{ ids, byId }`. In a form, the name of an item's field then stays the same when the order changes.

/** Returns the keyed list of items that have an `id`. */
export function createKeyedList(items) {
  return { ids: items.map(({ id }) => id), byId: Object.fromEntries(items.map((item) => [item.id, item])) };
}

/** Returns the items of a keyed list in order. An entry of `byId` that `ids` lacks has been removed. */
export function listItems({ ids, byId }) {
  return ids.map((id) => byId[id]);
}

/** Returns a copy of ids that has id at index, and nowhere else. */
export function moveIdToIndex(ids, id, index) {
  const otherIds = ids.filter((otherId) => otherId !== id);
  return [...otherIds.slice(0, index), id, ...otherIds.slice(index)];
}
