import { createDatabase } from '../../src/database/createDatabase';
import { migrateDatabase } from '../../src/database/migrate';
import { describeError } from '../../src/domain/errors';
import { addRig } from '../support/builders';
import { createTestDevice, openTestServices } from '../support/testDevice';

const openEmptyDatabase = async () => createDatabase(await createTestDevice().adapters.openDatabase());
const createTable = (transaction) => transaction.execute('CREATE TABLE items (name TEXT)');
const insertItem = (name) => (transaction) => transaction.run('INSERT INTO items VALUES (?)', [name]);
const listItems = (database) => database.read((connection) => connection.getAll('SELECT name FROM items'));

async function insertItemAndFail(transaction) {
  await insertItem('rolled back')(transaction);
  throw new Error('scripted failure');
}

test('a rollback does not affect a concurrent transaction', async () => {
  const database = await openEmptyDatabase();
  await database.transact(createTable);
  await Promise.allSettled([database.transact(insertItemAndFail), database.transact(insertItem('committed'))]);
  expect(await listItems(database)).toEqual([{ name: 'committed' }]);
});

test('migrateDatabase applies only the missing migrations', async () => {
  const database = await openEmptyDatabase();
  await migrateDatabase(database, [createTable, insertItem('second')]);
  await migrateDatabase(database, [createTable, insertItem('second'), insertItem('third')]);
  expect(await listItems(database)).toEqual([{ name: 'second' }, { name: 'third' }]);
});

test('a failed migration is rolled back and runs again', async () => {
  const database = await openEmptyDatabase();
  await expect(migrateDatabase(database, [createTable, insertItemAndFail])).rejects.toThrow('scripted failure');
  await migrateDatabase(database, [createTable, insertItem('retried')]);
  expect(await listItems(database)).toEqual([{ name: 'retried' }]);
});

test('a full disk is reported as such', async () => {
  const services = await openTestServices();
  await services.notebook.read((connection) => connection.execute('PRAGMA max_page_count = 1'));
  const error = await addRig(services, { notes: '🐟'.repeat(2000) }).catch((caughtError) => caughtError);
  expect(describeError(error)).toMatch(/out of storage/);
});
