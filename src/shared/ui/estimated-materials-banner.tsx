import { router } from 'expo-router';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { getMaterialHref } from '@/shared/routes';
import type { Composition } from '../formulation/composition';
import { getEstimatedMaterials } from '../formulation/estimated-materials';
import { useFormatter } from '../use-formatter';
import { Banner } from './banner';

/** Says how many of the formula's materials still have their tier's default properties. */
export function EstimatedMaterialsBanner({
  composition,
}: {
  composition: Composition;
}): ReactElement | null {
  const { formatCount } = useFormatter();
  const materials = getEstimatedMaterials(composition);
  const [firstMaterial] = materials;
  if (!firstMaterial) return null;

  const isSingle = materials.length === 1;
  const href = isSingle
    ? getMaterialHref(firstMaterial.id, 'edit')
    : { pathname: '/materials/estimated', params: { formulaId: composition.formula.id } };
  return (
    <Banner
      icon={CircleDashed}
      title={`${formatCount(materials.length, 'material')} estimated`}
      message={
        isSingle
          ? `${firstMaterial.name} uses typical values for its tier.`
          : 'They use typical values for their tiers.'
      }
      action={{ label: 'Review', onPress: () => router.push(href) }}
    />
  );
}
