import { act, fireEvent, screen } from 'expo-router/testing-library';
import { selectCustomMaterials } from '@/data/repositories/material-repository';
import { FAMILIES } from '@/shared/formulation/vocabulary';
import { buildFormula, buildMaterial } from '@test/builders';
import { pressControl, renderApp } from '@test/render-app';

const countMaterialRows = () => screen.queryAllByText(/^(Top|Heart|Base)$/).length;

test('check 1: a fresh install has no formula, and at least 35 materials in 7 families', async () => {
  await renderApp('/');
  expect(screen.getByText('No formulas yet')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'New formula' })).not.toHaveLength(0);

  await act(async () => fireEvent.press(screen.getByLabelText('Materials')));
  expect(countMaterialRows()).toBeGreaterThanOrEqual(35);
  const populatedFamilies = [];
  for (const family of FAMILIES) {
    await pressControl(family, 'checkbox');
    if (countMaterialRows() > 0) populatedFamilies.push(family);
  }
  expect(populatedFamilies).toHaveLength(7);
});

test('check 10: deleting a used custom material is blocked, and the formula is named', async () => {
  const { database } = await renderApp('/materials', {
    materials: [buildMaterial('Calone')],
    formulas: [buildFormula('Sea Spray', [{ materialId: 'Calone' }])],
  });
  await pressControl(/^Calone/);
  await pressControl('Delete material');

  expect(screen.getByText(/It is used in “Sea Spray”/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  expect(selectCustomMaterials(database)).toHaveLength(1);
});
