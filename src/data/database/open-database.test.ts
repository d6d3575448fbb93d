import { buildFormula } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { selectFormula } from '../repositories/formula-repository';
import { MIGRATIONS } from './migrations';
import { DATABASE_FILE_NAME, openDatabase } from './open-database';

const iris = buildFormula('iris', [{ materialId: 'hedione' }]);

async function prepareMigration(migration: string) {
  const { databaseDriver } = (await createTestWorkspace({ formulas: [iris] })).services;
  const runMigration = () =>
    openDatabase(databaseDriver, DATABASE_FILE_NAME, [...MIGRATIONS, migration]);
  return { databaseDriver, runMigration };
}

test('a migration that rebuilds a table keeps the rows that refer to it', async () => {
  const [createTableSql] = MIGRATIONS[0].match(/CREATE TABLE formulas [^;]+;/);
  const { runMigration } = await prepareMigration(`
    CREATE TABLE previous_formulas AS SELECT * FROM formulas;
    DROP TABLE formulas;
    ${createTableSql}
    INSERT INTO formulas SELECT * FROM previous_formulas;`);

  expect(selectFormula(runMigration(), 'iris')).toEqual(iris);
});

test('a migration that breaks a reference is rolled back', async () => {
  const { databaseDriver, runMigration } = await prepareMigration('DELETE FROM formulas');

  expect(runMigration).toThrow('foreign_key_check failed');
  expect(selectFormula(openDatabase(databaseDriver), 'iris')).toEqual(iris);
});

test('foreign keys are enforced again after a migration', async () => {
  const { runMigration } = await prepareMigration('CREATE TABLE clients (id TEXT)');

  expect(runMigration().getFirst('PRAGMA foreign_keys')).toEqual({ foreign_keys: 1 });
});
