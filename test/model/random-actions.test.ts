import fc from 'fast-check';
import { assertIntegrity } from '@/data/database/database-files';
import { expectBackupRoundTrip } from '@test/backup-transfer';
import { buildFormula, buildInventoryEntry, buildMaterial } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { expectStoreToMatchDatabase } from '@test/read-workspace-content';
import { FORMULA_COMMANDS } from './formula-commands';
import { STOCK_COMMANDS } from './stock-commands';
import { STORAGE_COMMANDS } from './storage-commands';
import { createModelFormula, createSession, type Model } from './workspace-model';

const RUN_OPTIONS = { seed: 7, numRuns: Number(process.env.MODEL_RUN_COUNT ?? 20) };

// Repeating the formula commands makes an undo history longer than the time between restarts.
const COMMANDS = [...FORMULA_COMMANDS, ...FORMULA_COMMANDS, ...STOCK_COMMANDS, ...STORAGE_COMMANDS];

const INITIAL_RECORDS = {
  materials: [buildMaterial('orris')],
  formulas: [buildFormula('iris', [{ materialId: 'orris' }], { partsBasis: 'weight' })],
  inventory: [buildInventoryEntry('orris', { stockGrams: 3 })],
};

function createInitialModel(): Model {
  const iris = createModelFormula('iris', [{ sourceId: 'orris', isAccord: false, parts: 1 }]);
  return {
    data: { formulas: { iris }, customMaterialIds: ['orris'], stock: { orris: 3 } },
    session: createSession(),
  };
}

test('after any sequence of actions the workspace matches the model, and its backup restores it', async () => {
  const generateCommands = fc.commands(COMMANDS, { maxCommands: 120, size: 'max' });

  await fc.assert(
    fc.asyncProperty(generateCommands, async (commands) => {
      const workspace = await createTestWorkspace(INITIAL_RECORDS);
      const app = { workspace };
      await fc.asyncModelRun(() => ({ model: createInitialModel(), real: app }), commands);

      expectStoreToMatchDatabase(app.workspace);
      await assertIntegrity(app.workspace.store.getState().database);
      await expectBackupRoundTrip(app.workspace);
      workspace.services.databaseDriver.deleteAllFiles();
    }),
    RUN_OPTIONS,
  );
});
