import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MAX_RATING, RADAR_AXES, type Radar } from '../../formulation/records/evaluation';
import { SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/use-colors';
import { ChartLabel, useChartLabelScale } from './chart-label';
import { calculateRadarPoints, createPolygonPath, formatPoint, type Point } from './radar-geometry';
import { RadarPolygon } from './radar-polygon';
import type { Series } from './series';

const MAX_RADIUS = 76;
const RING_RATINGS = [2, 4, 6, 8, MAX_RATING];
const LABEL_WIDTH = 68;
const LABEL_HEIGHT = 18;
const LABEL_GAP = SPACING.sm;
/** Room around the outer ring for a vertex's dot. */
const STROKE_MARGIN = 4;

interface RadarSeries extends Omit<Series, 'values'> {
  radar: Radar;
}

interface RadarChartProps {
  /** Later series are drawn on top. Without any, only the grid is drawn. */
  series: RadarSeries[];
  /** Read by screen readers instead of the drawing. */
  summary: string;
  /** Centred over the grid. */
  children?: ReactNode;
}

/** "Freshness 8, Sweetness 3, …", for a chart's summary. */
export function describeRadar(radar: Radar): string {
  return RADAR_AXES.map(({ key, label }) => `${label} ${radar[key]}`).join(', ');
}

export function RadarChart({ series, summary, children }: RadarChartProps): ReactElement {
  const colors = useColors();
  const labelScale = useChartLabelScale();
  const [width, setWidth] = useState(Infinity);
  const labelSize = { width: LABEL_WIDTH * labelScale, height: LABEL_HEIGHT * labelScale };
  const radius = Math.max(0, Math.min(MAX_RADIUS, width / 2 - labelSize.width - SPACING.xs));
  const calculateRing = (rating: number): Point[] =>
    calculateRadarPoints(
      RADAR_AXES.map(() => rating),
      radius,
    );
  const corners = calculateRing(MAX_RATING);
  const ringPaths = RING_RATINGS.map((rating) => createPolygonPath(calculateRing(rating)));
  const spokePaths = corners.map((corner) => `M0 0L${formatPoint(corner)}`);
  const extent = radius + STROKE_MARGIN;

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.centered, { paddingTop: labelSize.height, paddingBottom: SPACING.sm }]}
    >
      <View style={styles.centered}>
        <Svg
          width={2 * extent}
          height={2 * extent}
          viewBox={`${-extent} ${-extent} ${2 * extent} ${2 * extent}`}
        >
          <Path d={[...ringPaths, ...spokePaths].join('')} stroke={colors.border} fill="none" />
          {series.map(({ radar, ...style }) => (
            <RadarPolygon
              key={style.id}
              series={{ ...style, values: RADAR_AXES.map(({ key }) => radar[key]) }}
              radius={radius}
            />
          ))}
        </Svg>
        {corners.map((corner, index) => (
          <AxisLabel key={index} label={RADAR_AXES[index]?.label} corner={corner} {...labelSize} />
        ))}
        <View style={styles.overlay}>{children}</View>
      </View>
    </View>
  );
}

interface AxisLabelProps {
  label: string | undefined;
  corner: Point;
  width: number;
  height: number;
}

/** Above the top corner, beside the side corners, and under the bottom ones. */
function AxisLabel({ label, corner, width, height }: AxisLabelProps): ReactElement {
  const side = Math.sign(corner.x);
  const isBeside = side !== 0 && corner.y < 0;
  const offsetX = side * (isBeside ? width / 2 + LABEL_GAP : width / 4);
  const offsetY = isBeside ? 0 : Math.sign(corner.y) * (height / 2 + SPACING.xs);
  const transform = [{ translateX: corner.x + offsetX }, { translateY: corner.y + offsetY }];
  const besideAlignment = side > 0 ? 'left' : 'right';
  return (
    <View style={[styles.overlay, { width, transform }]}>
      <ChartLabel align={isBeside ? besideAlignment : 'center'}>{label}</ChartLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  overlay: { position: 'absolute' },
});
