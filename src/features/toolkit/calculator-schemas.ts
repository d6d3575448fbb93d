import { createRangeSchema } from '@/shared/formulation/records/field-schemas';

export const massGramsSchema = createRangeSchema(0, 50_000);
export const stockStrengthSchema = createRangeSchema(1, 100);
