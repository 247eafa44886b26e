// notebook-v1.db is a version 1 notebook into which backup-v1.zip was restored.
import fs from 'node:fs';
import path from 'node:path';
import expectedState from '../fixtures/backup-v1.expected.json';
import { readNotebookState } from '../support/backupFiles';
import { createTestDevice, openTestServices } from '../support/testDevice';

function openVersion1Notebook() {
  const device = createTestDevice();
  fs.copyFileSync(path.join(__dirname, '../fixtures/notebook-v1.db'), device.databasePath);
  return openTestServices({ device });
}

const readSchema = ({ notebook }) =>
  notebook.read((connection) => connection.getAll('SELECT name, sql FROM sqlite_schema ORDER BY name'));

test('a version 1 notebook opens with all its records', async () => {
  expect(await readNotebookState(await openVersion1Notebook())).toEqual({ ...expectedState, files: {} });
});

test('a version 1 notebook migrates to the schema of a new one', async () => {
  expect(await readSchema(await openVersion1Notebook())).toEqual(await readSchema(await openTestServices()));
});
