import { buildMaterial } from '@test/builders';
import { createTestWorkspace } from '@test/create-test-workspace';
import { SIZE_LIMITS } from '@/shared/formulation/size-limits';
import { selectCustomMaterials } from '../repositories/material-repository';
import { saveMaterial } from './save-material';

/** Fills the store only; the limit is counted there. */
async function createFullWorkspace() {
  const workspace = await createTestWorkspace();
  const materialsById = new Map(workspace.store.getState().materialsById);
  for (let index = 0; index < SIZE_LIMITS.materials; index += 1) {
    materialsById.set(`material-${index}`, buildMaterial(`material-${index}`));
  }
  workspace.store.setState({ materialsById });
  return workspace;
}

test('stores the material in the database and the store', async () => {
  const workspace = await createTestWorkspace();
  saveMaterial(workspace, buildMaterial('calone'));
  const { database, materialsById } = workspace.store.getState();
  expect(selectCustomMaterials(database)).toEqual([buildMaterial('calone')]);
  expect(materialsById.get('calone')).toEqual(buildMaterial('calone'));
});

test('drops pairings that are repeated, missing or with the material itself', async () => {
  const workspace = await createTestWorkspace();
  const pairingIds = ['hedione', 'missing', 'calone', 'hedione'];
  saveMaterial(workspace, buildMaterial('calone', { pairingIds }));
  expect(workspace.store.getState().materialsById.get('calone')?.pairingIds).toEqual(['hedione']);
});

test('refuses the id of a built-in material', async () => {
  const workspace = await createTestWorkspace();
  expect(() => saveMaterial(workspace, buildMaterial('hedione'))).toThrow('Built-in materials');
});

test('refuses a value out of range', async () => {
  const workspace = await createTestWorkspace();
  const material = buildMaterial('calone', { specificGravity: 9 });
  expect(() => saveMaterial(workspace, material)).toThrow('from 0.7 to 1.3');
});

test('refuses material 20,001 and names the limit', async () => {
  const workspace = await createFullWorkspace();
  expect(() => saveMaterial(workspace, buildMaterial('calone'))).toThrow('20,000 materials');
});

test('still edits a material at the limit', async () => {
  const workspace = await createFullWorkspace();
  saveMaterial(workspace, buildMaterial('material-0', { name: 'Calone' }));
  expect(workspace.store.getState().materialsById.get('material-0')?.name).toBe('Calone');
});
