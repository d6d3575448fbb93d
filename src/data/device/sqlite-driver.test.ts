import { backupDatabaseAsync, openDatabaseSync } from 'expo-sqlite';
import { sqliteDriver } from './sqlite-driver';

const mockPaths = new Set<string>();

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn(), backupDatabaseAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(parent: { uri: string }, name: string) {
      this.uri = `${parent.uri}/${name}`;
    }
    get exists() {
      return [...mockPaths].some((path) => path.startsWith(this.uri));
    }
    list() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      return [...mockPaths].map((path) => ({ name: path.slice(this.uri.length + 1) }));
    }
    rename(name: string) {
      if (mockPaths.delete(this.uri)) mockPaths.add(this.uri.replace(/[^/]+$/, name));
    }
    delete() {
      mockPaths.delete(this.uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { document: { uri: 'documents' } } };
});

function createConnection(fileName: string) {
  const statement = { executeSync: jest.fn(() => ({ getAllSync: () => [] })) };
  return {
    fileName,
    statement,
    prepareSync: jest.fn(() => statement),
    closeAsync: jest.fn(async () => undefined),
  };
}

function listConnections() {
  return jest.mocked(openDatabaseSync).mock.results.map(({ value }) => value);
}

beforeEach(() => {
  mockPaths.clear();
  jest
    .mocked(openDatabaseSync)
    .mockReset()
    .mockImplementation(createConnection as never);
  jest.mocked(backupDatabaseAsync).mockReset().mockResolvedValue();
});

test('opens a connection that no one else shares', () => {
  sqliteDriver.open('a.db');

  expect(openDatabaseSync).toHaveBeenCalledWith('a.db', { useNewConnection: true });
});

test('returns undefined, not null, when a query has no row', () => {
  expect(sqliteDriver.open('a.db').getFirst('SELECT 1 WHERE 0')).toBeUndefined();
});

test('prepares a repeated write once', () => {
  const database = sqliteDriver.open('a.db');

  database.run('DELETE FROM formulas WHERE id = ?', ['iris']);
  database.run('DELETE FROM formulas WHERE id = ?', ['fig']);

  const [{ prepareSync, statement }] = listConnections();
  expect(prepareSync).toHaveBeenCalledTimes(1);
  expect(statement.executeSync.mock.calls).toEqual([[['iris']], [['fig']]]);
});

test('prepares a repeated query once', () => {
  const database = sqliteDriver.open('a.db');

  database.getFirst('SELECT name FROM formulas WHERE id = ?', ['iris']);
  database.getAll('SELECT name FROM formulas WHERE id = ?', ['fig']);

  expect(listConnections()[0].prepareSync).toHaveBeenCalledTimes(1);
});

test('copies from the source to the destination', async () => {
  await sqliteDriver.copyDatabase('a.db', 'b.db');

  expect(jest.mocked(backupDatabaseAsync).mock.calls).toMatchObject([
    [{ sourceDatabase: { fileName: 'a.db' }, destDatabase: { fileName: 'b.db' } }],
  ]);
});

test('closes both connections when a copy fails', async () => {
  jest.mocked(backupDatabaseAsync).mockRejectedValue(new Error('database or disk is full'));

  await expect(sqliteDriver.copyDatabase('a.db', 'b.db')).rejects.toThrow('disk is full');

  expect(listConnections().map(({ closeAsync }) => closeAsync.mock.calls.length)).toEqual([1, 1]);
});

test('lists no files before the directory exists', () => {
  expect(sqliteDriver.listFiles()).toEqual([]);
});

test("renames and deletes files in expo-sqlite's directory", () => {
  mockPaths.add('documents/SQLite/a.db').add('documents/SQLite/a.db-wal');

  sqliteDriver.renameFile('a.db', 'b.db');
  sqliteDriver.deleteFile('a.db-wal');

  expect(sqliteDriver.listFiles()).toEqual(['b.db']);
});
