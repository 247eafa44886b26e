import fs from 'node:fs';
import { parse } from 'papaparse';

/** Returns the rows of an exported CSV file by header, with the formula prefix removed as docs/file-formats.md says. */
export function readCsvRows(uri) {
  const { data, errors } = parse(fs.readFileSync(uri, 'utf8'), {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
    transform: (cell) => cell.replace(/^'/, ''),
  });
  expect(errors).toEqual([]);
  return data;
}
