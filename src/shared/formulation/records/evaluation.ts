import { z } from 'zod';
import { createIntegerSchema, createTextSchema, idSchema, timestampSchema } from './field-schemas';

export const BLOTTER_NOTE_MAX_LENGTH = 500;
export const MAX_RATING = 10;

export const blotterNoteSchema = createTextSchema(BLOTTER_NOTE_MAX_LENGTH).default('');
const ratingSchema = createIntegerSchema(0, MAX_RATING);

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

export const RADAR_AXES = [
  { key: 'freshness', label: 'Freshness' },
  { key: 'sweetness', label: 'Sweetness' },
  { key: 'warmth', label: 'Warmth' },
  { key: 'intensity', label: 'Intensity' },
  { key: 'longevity', label: 'Longevity' },
] as const satisfies { key: keyof Radar; label: string }[];

export const BLOTTER_TIMES = [
  { key: 'notes0m', label: '0 min' },
  { key: 'notes30m', label: '30 min' },
  { key: 'notes4h', label: '4 h' },
  { key: 'notes24h', label: '24 h' },
] as const satisfies { key: keyof Evaluation; label: string }[];
