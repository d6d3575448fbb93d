import { BUILT_IN_MATERIALS } from '@/data/reference/built-in-materials';
import { createRandomId } from '@/shared/create-random-id';
import type { Formula } from '@/shared/formulation/records/formula';
import { TIER_DEFAULTS, type Material } from '@/shared/formulation/records/material';
import { FAMILIES, TIERS } from '@/shared/formulation/vocabulary';
import { buildFormula, buildMaterial } from './record-builders';
import type { WorkspaceRecords } from './workspace-records';

interface WorkspaceSize {
  formulaCount: number;
  materialCount: number;
}

export const WORKSPACE_SIZES = {
  typical: { formulaCount: 200, materialCount: 300 },
  large: { formulaCount: 2000, materialCount: 3000 },
  triple: { formulaCount: 6000, materialCount: 9000 },
} satisfies Record<string, WorkspaceSize>;
export type SizeName = keyof typeof WORKSPACE_SIZES;

const WORDS =
  'Amber Cedar Fig Iris Moss Neroli Pepper Rose Salt Smoke Suede Tea Tonka Violet'.split(' ');
const TRIALS_PER_FAMILY = 4;
const FIRST_UPDATE_TIME = Date.parse('2026-01-01T00:00:00Z');

type Random = () => number;

/** The Park–Miller generator: the same seed gives the same values in [0, 1) everywhere. */
function createRandom(seed: number): Random {
  let state = (seed % 2147483646) + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function pickRandom<Value>(values: readonly Value[], random: Random): Value {
  return values[Math.floor(random() * values.length)] as Value;
}

/** In the app's own form, so that files and indexes have their real size. */
function generateId(random: Random): string {
  return createRandomId((bytes) => bytes.set(bytes.map(() => random() * 256)));
}

/** The formulas are newest first. The first has 150 rows, and the others 40. */
export function generateWorkspace(
  size: WorkspaceSize,
  seed: number,
): Required<Pick<WorkspaceRecords, 'materials' | 'formulas'>> {
  const random = createRandom(seed);
  const materials = Array.from({ length: size.materialCount }, (_, index) =>
    generateMaterial(index, random),
  );
  const formulas: Formula[] = [];
  for (let index = 0; index < size.formulaCount; index += 1) {
    const parent = index > 1 && index % TRIALS_PER_FAMILY > 0 ? formulas[index - 1] : undefined;
    const rows = Array.from({ length: index === 0 ? 150 : 40 }, () => {
      const material = pickRandom(random() < 0.25 ? BUILT_IN_MATERIALS : materials, random);
      const parts = Math.round(random() ** 2 * 6000 + 5) / 100;
      const dilutionPercent = random() < 0.3 ? 10 : 100;
      return {
        id: generateId(random),
        materialId: material.id,
        tier: material.defaultTier,
        parts,
        dilutionPercent,
      };
    });
    formulas.push(
      buildFormula(generateId(random), rows, {
        name:
          parent?.name ?? `${pickRandom(WORDS, random)} & ${pickRandom(WORDS, random)} ${index}`,
        partsBasis: 'weight',
        targetTotal: 1000,
        updatedAt: new Date(FIRST_UPDATE_TIME - index * 3_600_000).toISOString(),
        ...(parent && {
          rootId: parent.rootId,
          parentId: parent.id,
          trialNumber: parent.trialNumber + 1,
        }),
      }),
    );
  }
  return { materials, formulas };
}

function generateMaterial(index: number, random: Random): Material {
  const defaultTier = pickRandom(TIERS, random);
  return buildMaterial(generateId(random), {
    ...TIER_DEFAULTS[defaultTier],
    name: `${pickRandom(WORDS, random)} base ${index}`,
    family: pickRandom(FAMILIES, random),
    defaultTier,
    odorDescriptors: [pickRandom(WORDS, random).toLowerCase()],
  });
}
