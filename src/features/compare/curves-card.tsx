import type { ReactElement } from 'react';
import { hasAromatics } from '@/shared/formulation/composition';
import { calculateLongevityHours, createEvaporationModel } from '@/shared/formulation/evaporation';
import { SOLVENT_PROPERTIES } from '@/shared/formulation/vocabulary';
import { Card, Divider } from '@/shared/ui/card';
import { EvaporationChart } from '@/shared/ui/charts/evaporation-chart';
import { sampleIntensities } from '@/shared/ui/charts/plot-geometry';
import { useFormatter } from '@/shared/use-formatter';
import { ChangeLine } from './change-line';
import type { Comparison } from './load-comparison';
import { SIDE_STYLES, SIDES, type Side } from './trial-pair';

const PLOT_HEIGHT = 148;

/** The total curves, each in its own carrier. A side without materials has none. */
export function CurvesCard({ comparison }: { comparison: Comparison }): ReactElement | null {
  const { formatFixed } = useFormatter();
  const curves = SIDES.filter((side) => hasAromatics(comparison[side].composition)).map((side) => {
    const model = createEvaporationModel(comparison[side].composition);
    return {
      ...SIDE_STYLES[side],
      id: side,
      values: sampleIntensities(model).map(({ total }) => total),
      longevity: `${formatFixed(calculateLongevityHours(model), 1)} h`,
    };
  });
  if (curves.length === 0) return null;

  const summaries = curves.map(({ id, longevity }) => `${comparison[id].label} lasts ${longevity}`);
  const getLongevity = (side: Side): string =>
    curves.find(({ id }) => id === side)?.longevity ?? 'None';
  const getCarrierName = (side: Side): string =>
    SOLVENT_PROPERTIES[comparison[side].composition.formula.carrier].name;
  return (
    <Card>
      <EvaporationChart
        // A is drawn last, so that its dashes show where the curves coincide.
        series={[...curves].reverse()}
        summary={`Evaporation curves. ${summaries.join(', ')}.`}
        plotHeight={PLOT_HEIGHT}
      />
      <Divider />
      <ChangeLine label="Longevity" valueA={getLongevity('A')} valueB={getLongevity('B')} />
      {getCarrierName('A') !== getCarrierName('B') && (
        <ChangeLine label="Carrier" valueA={getCarrierName('A')} valueB={getCarrierName('B')} />
      )}
    </Card>
  );
}
