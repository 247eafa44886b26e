import { createHash, randomUUID } from 'node:crypto';
import { findContentIssues } from '../../src/domain/records';
import { ApiFailure } from './apiFailure';

const MAX_CLOCK_LEAD_MS = 5 * 60 * 1000;

const isLaterVersion = (left, right) =>
  left.updatedAt === right.updatedAt ? left.writeId > right.writeId : left.updatedAt > right.updatedAt;

/** Creates an empty account in memory. It merges by last writer wins, pulls in one page, and purges nothing. */
export function createFakeAccount() {
  const epoch = randomUUID();
  const entriesByKey = new Map();
  const filesByHash = new Map();
  const rejectionCodesById = new Map();
  let lastSequence = 0;

  function findRejectionCode({ type, id, updatedAt, deletedAt, content }) {
    if (updatedAt > Date.now() + MAX_CLOCK_LEAD_MS) return 'clock_ahead';
    if (deletedAt === null && findContentIssues(type, content).length > 0) return 'invalid_record';
    return rejectionCodesById.get(id);
  }

  function mergeRecord(record) {
    const rejectionCode = findRejectionCode(record);
    if (rejectionCode) return { status: 'rejected', error: new ApiFailure(rejectionCode).response.body };

    const key = `${record.type}:${record.id}`;
    if (!entriesByKey.has(key) || isLaterVersion(record, entriesByKey.get(key).record)) {
      entriesByKey.set(key, { record, sequence: ++lastSequence });
    }
    const winner = entriesByKey.get(key).record;
    return {
      ...(isLaterVersion(winner, record) ? { status: 'superseded', winner } : { status: 'accepted' }),
      ...(record.type === 'photo' && { hasFile: filesByHash.has(winner.content.contentHash) }),
    };
  }

  function assertEpoch(requestEpoch) {
    if (requestEpoch !== epoch) throw new ApiFailure('epoch_changed');
  }

  function getContentHash(photoId) {
    const entry = entriesByKey.get(`photo:${photoId}`);
    if (!entry) throw new ApiFailure('photo_not_found');
    return entry.record.content.contentHash;
  }

  return {
    id: randomUUID(),

    /** Makes each later push of this record fail with errorCode. */
    rejectRecord: (recordId, errorCode) => rejectionCodesById.set(recordId, errorCode),

    pushRecords(request) {
      assertEpoch(request.epoch);
      return { results: request.records.map(mergeRecord), serverTime: Date.now() };
    },

    pullRecords(cursor) {
      const [cursorEpoch, cursorSequence] = cursor ? cursor.split('.') : [epoch, 0];
      assertEpoch(cursorEpoch);
      const entries = [...entriesByKey.values()];
      return {
        records: entries.filter(({ sequence }) => sequence > Number(cursorSequence)).map(({ record }) => record),
        cursor: `${epoch}.${lastSequence}`,
        hasMore: false,
        epoch,
        isAccountEmpty: entries.every(({ record }) => record.deletedAt !== null),
        serverTime: Date.now(),
      };
    },

    uploadPhoto(photoId, bytes) {
      const contentHash = getContentHash(photoId);
      if (createHash('sha256').update(bytes).digest('hex') !== contentHash) throw new ApiFailure('hash_mismatch');
      filesByHash.set(contentHash, bytes);
    },

    downloadPhoto(photoId) {
      const bytes = filesByHash.get(getContentHash(photoId));
      if (!bytes) throw new ApiFailure('file_not_uploaded');
      return bytes;
    },
  };
}
