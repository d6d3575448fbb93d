import {
  CARRIERS,
  GRADE_PROPERTIES,
  GRADES,
  SOLVENT_PROPERTIES,
  SOLVENTS,
  TIERS,
  type Grade,
  type PartsBasis,
  type Solvent,
  type Tier,
} from '../formulation/vocabulary';
import type { Option } from './segmented-control';

function createSolventOption<Value extends Solvent>(value: Value): Option<Value> {
  return { value, label: SOLVENT_PROPERTIES[value].name };
}

export const SOLVENT_OPTIONS = SOLVENTS.map(createSolventOption);
export const CARRIER_OPTIONS = CARRIERS.map(createSolventOption);

export const TIER_OPTIONS: Option<Tier>[] = TIERS.map((value) => ({ value, label: value }));

export const GRADE_OPTIONS: Option<Grade>[] = GRADES.map((value) => ({
  value,
  label: value,
  detail: `${GRADE_PROPERTIES[value].volumePercent}%`,
}));

export const PARTS_BASIS_OPTIONS: Option<PartsBasis>[] = [
  { value: 'volume', label: 'By volume', detail: 'Parts are drops or millilitres' },
  { value: 'weight', label: 'By weight', detail: 'Parts are grams on your scale' },
];
