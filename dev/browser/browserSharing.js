import { browserFiles } from './browserFiles';

async function downloadFile(uri) {
  const link = document.createElement('a');
  link.href = await browserFiles.resolveUri(uri);
  link.download = uri.split('/').at(-1);
  link.click();
}

/** The browser has no share sheet and no PDF renderer: files are downloaded, and a "PDF" holds its HTML. */
export const browserSharingAdapters = {
  sharing: { shareText: (message) => navigator.clipboard.writeText(message), shareFile: downloadFile },
  shareFiles: (uris) => Promise.all(uris.map(downloadFile)),
  printer: {
    async printToFile(html) {
      const uri = `${browserFiles.getCacheDirectory()}${crypto.randomUUID()}.pdf`;
      await browserFiles.writeBytes(uri, new TextEncoder().encode(html));
      return uri;
    },
  },
};
