import type { Material } from '@/shared/formulation/records/material';
import records from './built-in-materials.json';

// JSON imports widen enum values to `string`; the test beside this file validates every record.
export const BUILT_IN_MATERIALS = records.map((record) => ({
  ...record,
  isCustom: false,
  isEstimated: false,
  notes: '',
  createdAt: '2027-01-01T00:00:00.000Z',
})) as readonly Material[];
