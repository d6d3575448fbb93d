import type { ReactElement } from 'react';
import { useAnimatedProps } from 'react-native-reanimated';
import { useColors } from '../../theme/use-colors';
import { AnimatedPath } from './animated-path';
import { createCurvePath, type PlotSize } from './plot-geometry';
import { getStrokeProps, type Series } from './series';
import { useEasedValues } from './use-eased-values';

interface EvaporationCurveProps {
  series: Series;
  size: PlotSize;
}

export function EvaporationCurve({ series, size }: EvaporationCurveProps): ReactElement {
  const colors = useColors();
  const intensities = useEasedValues(series.values);
  const lineProps = useAnimatedProps(() => ({ d: createCurvePath(intensities.get(), size) }));
  const areaProps = useAnimatedProps(() => ({
    d: `${createCurvePath(intensities.get(), size)}V${size.height}H0Z`,
  }));
  return (
    <>
      {series.isFilled && (
        <AnimatedPath animatedProps={areaProps} fill={colors[series.color]} fillOpacity={0.11} />
      )}
      <AnimatedPath
        testID={`curve-${series.id}`}
        animatedProps={lineProps}
        fill="none"
        {...getStrokeProps(series, colors)}
      />
    </>
  );
}
