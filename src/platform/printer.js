import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

/** In points. */
const PAPER_SIZES = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

/** PDF rendering by the system. */
export const printer = {
  /** Renders HTML to a PDF in the cache directory, on the usual paper of the device's region, and returns its URI. */
  async printToFile(html) {
    const paperSize = LETTER_REGIONS.includes(getLocales()[0].regionCode) ? PAPER_SIZES.letter : PAPER_SIZES.a4;
    // Without textZoom, Android applies the system's font scale to the page.
    return (await printToFileAsync({ html, ...paperSize, textZoom: 100 })).uri;
  },
};
