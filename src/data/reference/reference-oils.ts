import { createLazyGetter } from '@/shared/create-lazy-getter';
import type { Material } from '@/shared/formulation/records/material';
import { BUILT_IN_MATERIALS } from './built-in-materials';
import otherOils from './reference-oils.json';

/** `casNumber` links an oil to its own standard or label entry, and may be empty if it has none. */
export type ReferenceOil = Pick<
  Material,
  'id' | 'name' | 'casNumber' | 'isFurocoumarinFree' | 'constituents'
>;

/** Returns the naturals whose typical constituents are bundled, in alphabetical order. */
export const getReferenceOils = createLazyGetter((): readonly ReferenceOil[] =>
  [...BUILT_IN_MATERIALS.filter((material) => !material.isSingleChemical), ...otherOils].sort(
    (first, second) => first.name.localeCompare(second.name),
  ),
);
