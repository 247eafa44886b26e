import { BYTE_ORDER_MARK, unparse } from 'papaparse';
import { selectRigDetails, selectRigIdsByName, selectSessionsByTime } from '../../database/exportQueries';
import { selectUsage } from '../../database/rigQueries';
import { runWithFile } from '../outputFiles';
import { startStage } from '../taskProgress';
import { RIG_COLUMNS, SESSION_COLUMNS } from './csvColumns';

const PAGE_SIZE = 200;
const LINE_END = '\r\n';

/** Text that gets a leading apostrophe. That includes text which already has one, so removing one is always right. */
const FORMULA_START_PATTERN = /^[=+\-@\t\r']/;

const formatLines = (cellRows) =>
  unparse(cellRows, { newline: LINE_END, escapeFormulae: FORMULA_START_PATTERN }) + LINE_END;

/** Writes the header of columns to uri, then awaits writeRows(appendRows). */
async function writeCsvFile(files, uri, columns, writeRows) {
  const cellGetters = Object.values(columns);
  return runWithFile(await files.openWriter(uri), async (fileWriter) => {
    const writeText = (text) => fileWriter.write(new TextEncoder().encode(text));
    await writeText(BYTE_ORDER_MARK + formatLines([Object.keys(columns)]));
    await writeRows(async (rows) => {
      if (rows.length > 0) await writeText(formatLines(rows.map((row) => cellGetters.map((getCell) => getCell(row)))));
    });
  });
}

/** Writes the rigs file and the sessions file, from one database task so that they agree. Returns their URIs. */
export async function writeCsvFiles(connection, files, createUri, options) {
  const rigsUri = createUri('rigs', 'csv');
  const sessionsUri = createUri('sessions', 'csv');
  const { rigCount, sessionCount } = await selectUsage(connection);
  const advance = startStage(options, 'Writing rows', rigCount + sessionCount);
  const rigLabelsById = new Map();

  await writeCsvFile(files, rigsUri, RIG_COLUMNS, async (appendRows) => {
    const rigIds = await selectRigIdsByName(connection);
    for (let index = 0; index < rigIds.length; index += PAGE_SIZE) {
      const rows = await selectRigDetails(connection, rigIds.slice(index, index + PAGE_SIZE));
      rows.forEach(({ rig: { id, name, variantName, species } }) =>
        rigLabelsById.set(id, { name, variantName, species }),
      );
      await appendRows(rows);
      await advance(rows.length);
    }
  });

  await writeCsvFile(files, sessionsUri, SESSION_COLUMNS, async (appendRows) => {
    let cursor = null;
    do {
      const { sessions, nextCursor } = await selectSessionsByTime(connection, cursor, PAGE_SIZE);
      cursor = nextCursor;
      await appendRows(sessions.map((session) => ({ session, rig: rigLabelsById.get(session.rigId) })));
      await advance(sessions.length);
    } while (cursor);
  });
  return [rigsUri, sessionsUri];
}
