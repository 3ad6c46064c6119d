import { open } from '@op-engineering/op-sqlite';
import { sqlite } from '../sqlite';
import { addFile, storedFiles } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fakeFileSystem'));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

let database;

beforeEach(() => {
  database = {
    execute: jest.fn().mockResolvedValue({ rows: [] }),
    close: jest.fn(),
    getDbPath: () => '/app/Library/account.db',
  };
  open.mockReturnValue(database);
});

test('opens a database with a write-ahead log and durable commits', async () => {
  await sqlite.openDatabase('account.db');
  expect(open).toHaveBeenCalledWith({ name: 'account.db' });
  expect(database.execute).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
  expect(database.execute).toHaveBeenCalledWith('PRAGMA synchronous = FULL');
});

test('binds parameters and returns the rows', async () => {
  const connection = await sqlite.openDatabase('account.db');
  database.execute.mockResolvedValue({ rows: [{ name: 'Mia' }], rowsAffected: 0 });
  expect(await connection.execute('SELECT ? AS name', ['Mia'])).toEqual([{ name: 'Mia' }]);
  expect(database.execute).toHaveBeenLastCalledWith('SELECT ? AS name', ['Mia']);
});

test('closes the connection', async () => {
  const connection = await sqlite.openDatabase('account.db');
  await connection.close();
  expect(database.close).toHaveBeenCalled();
});

test('deletes a database together with its write-ahead log', async () => {
  addFile('/app/Library/account.db');
  addFile('/app/Library/account.db-wal');
  addFile('/app/Library/other.db');
  await sqlite.deleteDatabase('account.db');
  expect([...storedFiles.keys()]).toEqual(['/app/Library/other.db']);
});
