import { router } from 'expo-router';

type MaterialSubroute = '' | '/edit' | '/shelf' | '/formulas' | '/add-to-formula';

export function openMaterial(materialId: string, subroute: MaterialSubroute = ''): void {
  router.push({ pathname: `/materials/[materialId]${subroute}`, params: { materialId } });
}
