import type { ReactElement } from 'react';
import { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import { useColors } from '../../theme/use-colors';
import { AnimatedPath } from './animated-path';
import { calculateRadarPoints, createPolygonPath, createVertexPath } from './radar-geometry';
import { getStrokeProps, type Series } from './series';
import { useEasedValues } from './use-eased-values';

const VERTEX_DIAMETER = 7;

export function RadarPolygon({ series, radius }: { series: Series; radius: number }): ReactElement {
  const colors = useColors();
  const ratings = useEasedValues(series.values);
  const points = useDerivedValue(() => calculateRadarPoints(ratings.get(), radius));
  const outlineProps = useAnimatedProps(() => ({ d: createPolygonPath(points.get()) }));
  const vertexProps = useAnimatedProps(() => ({ d: createVertexPath(points.get()) }));
  return (
    <>
      <AnimatedPath
        testID={`radar-${series.id}`}
        animatedProps={outlineProps}
        fill={series.isFilled ? colors[series.color] : 'none'}
        fillOpacity={0.18}
        {...getStrokeProps(series, colors)}
      />
      {series.isFilled && (
        <AnimatedPath
          animatedProps={vertexProps}
          stroke={colors[series.color]}
          strokeWidth={VERTEX_DIAMETER}
          strokeLinecap="round"
        />
      )}
    </>
  );
}
