const TRANSFER_TIMEOUT_MS = 120000;

/** The routes under /photos. */
export function createPhotoApi(client) {
  return {
    /** @param {Uint8Array} bytes */
    uploadFile(photoId, bytes, signal) {
      // Of a typed array axios sends the whole underlying buffer, which can be larger than the array.
      const body = bytes.buffer.slice(bytes.byteOffset, bytes.byteOffset + bytes.byteLength);
      const headers = { 'Content-Type': 'image/jpeg' };
      return client.put(`/photos/${photoId}`, body, { headers, timeout: TRANSFER_TIMEOUT_MS, signal });
    },

    /** @returns {Promise<Uint8Array>} A failure has a status and no code, because its body is binary too. */
    async downloadFile(photoId, signal) {
      const options = { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS, signal };
      return new Uint8Array((await client.get(`/photos/${photoId}`, options)).data);
    },
  };
}
