import { createSafetyTables, type Standard } from '@/shared/formulation/safety/safety-tables';
import allergens from './allergens.json';
import standards from './standards.json';

// JSON imports widen enum values to `string`; the test beside this file validates every record.
export const SAFETY_TABLES = createSafetyTables(standards as Standard[], allergens);
