import { z } from 'zod';
import { RECORD_TYPES } from '../domain/records';
import { idSchema, timestampSchema } from '../domain/schemas';

/** @typedef {import('./schema').components['schemas']} Schemas */

// The caller validates `content`, so that one unreadable record does not fail its page.
const syncRecordSchema = z.object({
  type: z.enum(RECORD_TYPES),
  id: idSchema,
  updatedAt: z.int(),
  writeId: idSchema,
  deletedAt: z.int().nullable(),
  content: z.unknown(),
});

const pullResponseSchema = z.object({
  records: z.array(syncRecordSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  epoch: z.string(),
  isAccountEmpty: z.boolean(),
  serverTime: timestampSchema,
});

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted'), hasFile: z.boolean().optional() }),
  z.object({ status: z.literal('superseded'), hasFile: z.boolean().optional(), winner: syncRecordSchema }),
  z.object({ status: z.literal('rejected'), error: z.object({ code: z.string() }) }),
]);

const pushResponseSchema = z.object({ results: z.array(pushResultSchema), serverTime: timestampSchema });

/** A successful response whose body breaks the contract, such as the page of a Wi-Fi portal. */
export class InvalidResponseError extends Error {
  name = 'InvalidResponseError';
}

function parseResponse(schema, { config, data: body }) {
  const { data, error } = schema.safeParse(body);
  if (error) throw new InvalidResponseError(`${config.url} returned an invalid body: ${z.prettifyError(error)}`);
  return data;
}

/** The routes /sync/pull and /sync/push. */
export function createRecordApi(client) {
  return {
    /**
     * @param {string | null} cursor null pulls from the start
     * @returns {Promise<Schemas['PullResponse']>}
     */
    pullPage: async (cursor, signal) =>
      parseResponse(pullResponseSchema, await client.get('/sync/pull', { params: { since: cursor }, signal })),

    /**
     * @param {Schemas['PushRequest']} request
     * @returns {Promise<Schemas['PushResponse']>}
     */
    async pushBatch(request, signal) {
      const response = parseResponse(pushResponseSchema, await client.post('/sync/push', request, { signal }));
      if (response.results.length !== request.records.length) {
        throw new InvalidResponseError(
          `/sync/push returned ${response.results.length} results for ${request.records.length} records`,
        );
      }
      return response;
    },
  };
}
