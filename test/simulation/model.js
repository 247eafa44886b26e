// The simulation's oracle. It knows what the angler saved and which syncs reported success. It uses no version,
// cursor or pending mark, so it shares no logic with the engine.
import assert from 'node:assert/strict';

/**
 * One save or deletion by the angler.
 * @typedef {object} Write
 * @property {number} index its position in real time
 * @property {string} type
 * @property {string} id
 * @property {boolean} isLive
 * @property {object} content
 * @property {Set<object>} knownWrites what its device held when it was made
 * @property {boolean} isPurged whether tombstones have expired since this deletion
 */

const hasEqualContent = (left, right) => JSON.stringify(left.content) === JSON.stringify(right.content);

/** Creates the model. A holder is a device or an account, and has the Set `heldWrites` of what it must not lose. */
export function createModel() {
  /** @type {Write[]} */
  const writes = [];
  const idsWithClockError = new Set();

  const listWrites = (id) => writes.filter((write) => write.id === id);

  /** A write replaces those that it knew. Of two that did not know each other the later wins, given correct clocks. */
  function canReplace(replacement, write) {
    if (write.knownWrites.has(replacement)) return false;
    return replacement.index >= write.index || idsWithClockError.has(write.id);
  }

  /**
   * A deleted rig returns only for a session or photo that the deleting device did not know, or that has itself returned
   * because its tombstone expired.
   */
  function canBeRestored(deletion) {
    const childWrites = writes.filter((write) => write.content.rigId === deletion.id);
    return childWrites.some((write) => (write.isLive ? !deletion.knownWrites.has(write) : write.isPurged));
  }

  function explainsRecord(write, record) {
    if (!record) return !write.isLive;
    return hasEqualContent(write, record) && (write.isLive || canBeRestored(write));
  }

  function isAccountedFor(write, record) {
    // Once a tombstone has expired, an older copy of its record may return from another device or a backup.
    return listWrites(write.id).some(
      (other) => canReplace(other, write) && (other.isPurged || explainsRecord(other, record)),
    );
  }

  return {
    /** Adds the angler's write of a record on a device, and returns it. */
    addWrite(device, { type, id, deletedAt, content }) {
      const knownWrites = new Set(device.heldWrites);
      const write = { index: writes.length, type, id, isLive: deletedAt === null, content, knownWrites };
      writes.push(write);
      if (device.hasClockError) idsWithClockError.add(id);
      return write;
    },

    /** Returns the first write that gave a record this content. */
    findOriginalWrite: (record) =>
      listWrites(record.id).find((write) => write.isLive && hasEqualContent(write, record)),

    hasClockError: (id) => idsWithClockError.has(id),

    expireTombstones() {
      for (const write of writes) write.isPurged = !write.isLive;
    },

    /** Asserts that liveRecords, the content of location, contain each held write or replace it for a reason. */
    assertNoWriteIsLost(heldWrites, liveRecords, location) {
      const recordsById = new Map(liveRecords.map((record) => [record.id, record]));
      const lostWrites = [...heldWrites].filter((write) => !isAccountedFor(write, recordsById.get(write.id)));
      const descriptions = lostWrites.map(({ index, type, id }) => `write ${index} of ${type} ${id}`);
      assert.ok(lostWrites.length === 0, `Missing from ${location} without cause: ${descriptions.join(', ')}`);
    },

    /** Returns whether a photo file must still exist: a holder has it, and no expired tombstone took it along. */
    isFileRequired(heldHashes, contentHash) {
      const isPurged = writes.some((write) => write.isPurged && write.content.contentHash === contentHash);
      return heldHashes.has(contentHash) && !isPurged;
    },
  };
}

/** Returns a copy of what a device or an account holds, or empty holdings. */
export function copyHoldings({ heldWrites = [], heldHashes = [] } = {}) {
  return { heldWrites: new Set(heldWrites), heldHashes: new Set(heldHashes) };
}

/** Adds the writes and photo files of source to holder. */
export function addHoldings(holder, { heldWrites = [], heldHashes = [] }) {
  heldWrites.forEach((write) => holder.heldWrites.add(write));
  heldHashes.forEach((contentHash) => holder.heldHashes.add(contentHash));
}
