import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import {
  selectFamilyTrials,
  selectFormula,
  type FormulaSummary,
} from '@/data/repositories/formula-repository';
import { useLiveQuery } from '@/data/workspace/use-query';
import { compareCompositions } from '@/shared/formulation/compare-compositions';
import { hasAromatics } from '@/shared/formulation/composition';
import { Banner } from '@/shared/ui/banner';
import { BackHeader } from '@/shared/ui/header';
import { NotFoundScreen } from '@/shared/ui/not-found-screen';
import { Screen } from '@/shared/ui/screen';
import { ComparedEvaluations } from './compared-evaluations';
import { CurvesCard } from './curves-card';
import { DeltaList } from './delta-list';
import { loadComparison, type Comparison } from './load-comparison';
import { SingleTrialScreen } from './single-trial-screen';
import { getDefaultPair, SIDES, type TrialPair } from './trial-pair';
import { TrialSelectors } from './trial-selectors';

export function CompareScreen({ formulaId }: { formulaId: string }): ReactElement {
  const family = useLiveQuery(({ database }) => {
    const formula = selectFormula(database, formulaId);
    return formula && { formula, trials: selectFamilyTrials(database, formula.rootId) };
  });
  if (!family) return <NotFoundScreen subject="Formula" />;
  const defaultPair = getDefaultPair(family.formula, family.trials);
  if (!defaultPair) return <SingleTrialScreen formulaId={formulaId} />;
  return <TrialPairScreen trials={family.trials} defaultPair={defaultPair} />;
}

interface TrialPairScreenProps {
  trials: FormulaSummary[];
  defaultPair: TrialPair;
}

function TrialPairScreen({ trials, defaultPair }: TrialPairScreenProps): ReactElement {
  const [pair, setPair] = useState(defaultPair);
  const comparison = useLiveQuery((state) => loadComparison(state, pair));
  if (!comparison) return <NotFoundScreen subject="Trial" />;
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <BackHeader title="Compare" />
          <TrialSelectors trials={trials} pair={pair} onChange={setPair} />
        </>
      }
    >
      <DeltaList
        deltas={compareCompositions(comparison.A.composition, comparison.B.composition)}
        header={
          <>
            <EmptyTrialsBanner comparison={comparison} />
            <CurvesCard comparison={comparison} />
          </>
        }
        footer={<ComparedEvaluations comparison={comparison} />}
      />
    </Screen>
  );
}

function EmptyTrialsBanner({ comparison }: { comparison: Comparison }): ReactElement | null {
  const labels = SIDES.map((side) => comparison[side])
    .filter(({ composition }) => !hasAromatics(composition))
    .map(({ label }) => label);
  if (labels.length === 0) return null;
  return (
    <Banner
      icon={Info}
      title={`${labels.join(' and ')} ${labels.length === 1 ? 'has' : 'have'} no materials`}
      message="Add at least one material to see a curve."
    />
  );
}
