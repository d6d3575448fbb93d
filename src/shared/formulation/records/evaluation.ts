import { z } from 'zod';
import { createIntegerSchema, createTextSchema, idSchema, timestampSchema } from './field-schemas';

export const BLOTTER_NOTE_MAX_LENGTH = 500;

const blotterNoteSchema = createTextSchema(BLOTTER_NOTE_MAX_LENGTH).default('');
const ratingSchema = createIntegerSchema(0, 10);

const radarSchema = z.object({
  freshness: ratingSchema,
  sweetness: ratingSchema,
  warmth: ratingSchema,
  intensity: ratingSchema,
  longevity: ratingSchema,
});
export type Radar = z.output<typeof radarSchema>;

export const evaluationSchema = z.object({
  formulaId: idSchema,
  notes0m: blotterNoteSchema,
  notes30m: blotterNoteSchema,
  notes4h: blotterNoteSchema,
  notes24h: blotterNoteSchema,
  radar: radarSchema.nullable().default(null),
  updatedAt: timestampSchema,
});
export type Evaluation = z.output<typeof evaluationSchema>;
