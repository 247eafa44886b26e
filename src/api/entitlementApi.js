/** @typedef {import('./schema').components['schemas']} Schemas */

/** The routes under /entitlement. */
export function createEntitlementApi(client) {
  return {
    /**
     * @param {Schemas['EntitlementRequest']} request
     * @returns {Promise<Schemas['EntitlementResponse']>}
     */
    verifyReceipt: async (request, signal) => (await client.post('/entitlement/verify', request, { signal })).data,
  };
}
