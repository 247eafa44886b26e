/** @typedef {import('./schema').components['schemas']} Schemas */

/** The routes under /auth. */
export function createAuthApi(client) {
  return {
    /** @param {Schemas['SignInCodeRequest']} request */
    requestCode: (request) => client.post('/auth/email/request', request),

    /**
     * @param {Schemas['SignInRequest']} request
     * @returns {Promise<Schemas['SignInResponse']>}
     */
    verifyCode: async (request) => (await client.post('/auth/email/verify', request)).data,

    /** Revokes token, which need not be the current one. */
    revokeToken: (token) => client.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } }),
  };
}
