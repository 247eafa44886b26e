import { printToFileAsync } from 'expo-print';

export const printer = {
  /** Renders HTML to a PDF in the cache directory, and returns its URI. */
  printToFile: async (html, options) => (await printToFileAsync({ html, ...options })).uri,
};
