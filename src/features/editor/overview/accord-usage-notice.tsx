import Blend from 'lucide-react-native/icons/blend';
import type { ReactElement } from 'react';
import { selectAccordUsages } from '@/data/repositories/usage-repository';
import { useLiveQuery } from '@/data/workspace/use-query';
import { formatFormulaNames } from '@/shared/format/format-formula-names';
import { countFamilies } from '@/shared/formulation/count-families';
import { Banner } from '@/shared/ui/banner';
import { useFormatter } from '@/shared/use-formatter';

export function AccordUsageNotice({ formulaId }: { formulaId: string }): ReactElement | null {
  const { formatCount } = useFormatter();
  const usages = useLiveQuery(({ database }) => selectAccordUsages(database, formulaId));
  if (usages.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={Blend}
      title={`Used in ${formatCount(countFamilies(usages), 'formula')}`}
      message={`An edit here also changes ${formatFormulaNames(usages)}. Clone a trial to experiment.`}
    />
  );
}
