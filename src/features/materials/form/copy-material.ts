import { MATERIAL_NAME_MAX_LENGTH, type Material } from '@/shared/formulation/records/material';

const COPY_SUFFIX = ' (copy)';

/** Returns a custom material with the properties and safety data of `source`. */
export function copyMaterial(
  source: Material,
  fields: Pick<Material, 'id' | 'createdAt'>,
): Material {
  const name = source.name.slice(0, MATERIAL_NAME_MAX_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  return { ...source, ...fields, name, isCustom: true, ceilingReason: undefined };
}
