/** The route /account. */
export function createAccountApi(client) {
  return { deleteAccount: () => client.delete('/account') };
}
