import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FADED_INTENSITY } from '../../formulation/evaporation';
import { SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/use-colors';
import { Row } from '../layout';
import { ChartLabel, useChartLabelScale } from './chart-label';
import { EvaporationCurve } from './evaporation-curve';
import { CHART_HOURS, type PlotSize } from './plot-geometry';
import type { Series } from './series';

const INTENSITY_TICKS = [0, 50, 100];
const INNER_HOUR_TICKS = [6, 12, 18];
const AXIS_WIDTH = 28;
const TICK_LABEL_WIDTH = 48;
const TICK_LABEL_HEIGHT = 24;
/** Room around the plot for the half of a stroke that lies outside it. */
const STROKE_MARGIN = 2;
const FADE_LINE_PROPS = { strokeDasharray: '1.5 4', strokeWidth: 1.25 };

interface EvaporationChartProps {
  /** Values from `sampleIntensities`. Later series are drawn on top. */
  series: Series[];
  /** Read by screen readers instead of the drawing. */
  summary: string;
  plotHeight: number;
  /** Free height above the plot. */
  topInset?: number;
  /** Its parent spans the plot and `topInset`. */
  renderOverlay?(size: PlotSize): ReactNode;
}

export function EvaporationChart({
  series,
  summary,
  plotHeight,
  topInset = SPACING.sm,
  renderOverlay,
}: EvaporationChartProps): ReactElement {
  const colors = useColors();
  const axisWidth = AXIS_WIDTH * useChartLabelScale();
  const [width, setWidth] = useState(0);
  const size = { width, height: plotHeight };
  const getY = (intensity: number): number => (1 - intensity / 100) * plotHeight;
  const createRulePath = (intensity: number): string => `M0 ${getY(intensity)}H${width}`;
  const canvasWidth = width + 2 * STROKE_MARGIN;
  const canvasHeight = plotHeight + 2 * STROKE_MARGIN;

  return (
    <View style={{ paddingLeft: axisWidth }}>
      <View style={{ paddingTop: topInset }}>
        <View
          accessible
          role="img"
          aria-label={summary}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={{ height: plotHeight }}
        >
          <View style={styles.canvas}>
            <Svg
              width={canvasWidth}
              height={canvasHeight}
              viewBox={`${-STROKE_MARGIN} ${-STROKE_MARGIN} ${canvasWidth} ${canvasHeight}`}
            >
              <Path d={INTENSITY_TICKS.map(createRulePath).join('')} stroke={colors.border} />
              <Path
                d={createRulePath(FADED_INTENSITY)}
                stroke={colors.textMuted}
                {...FADE_LINE_PROPS}
              />
              {series.map((entry) => (
                <EvaporationCurve key={entry.id} series={entry} size={size} />
              ))}
            </Svg>
          </View>
          {INTENSITY_TICKS.map((intensity) => (
            <View
              key={intensity}
              style={[
                styles.intensityTick,
                { top: getY(intensity), left: -axisWidth, width: axisWidth },
              ]}
            >
              <ChartLabel align="right">{intensity}</ChartLabel>
            </View>
          ))}
          <FadeLegend />
        </View>
        {renderOverlay?.(size)}
      </View>
      <TimeAxis />
    </View>
  );
}

/** In the top right corner, which even the slowest curve has left by then. */
function FadeLegend(): ReactElement {
  const colors = useColors();
  return (
    <Row gap="xs" style={styles.legend}>
      <Svg width={18} height={2}>
        <Path d="M0 1H18" stroke={colors.textMuted} {...FADE_LINE_PROPS} />
      </Svg>
      <ChartLabel>fades at {FADED_INTENSITY}%</ChartLabel>
    </Row>
  );
}

function TimeAxis(): ReactElement {
  return (
    <Row aria-hidden justify="space-between" style={styles.timeAxis}>
      <ChartLabel>0 h</ChartLabel>
      {INNER_HOUR_TICKS.map((hours) => (
        <ChartLabel
          key={hours}
          align="center"
          style={[styles.hourTick, { left: `${(hours / CHART_HOURS) * 100}%` }]}
        >
          {hours} h
        </ChartLabel>
      ))}
      <ChartLabel>{CHART_HOURS} h</ChartLabel>
    </Row>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: -STROKE_MARGIN, left: -STROKE_MARGIN },
  intensityTick: {
    position: 'absolute',
    height: TICK_LABEL_HEIGHT,
    marginTop: -TICK_LABEL_HEIGHT / 2,
    paddingRight: 6,
    justifyContent: 'center',
  },
  legend: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  timeAxis: { marginTop: SPACING.sm },
  hourTick: { position: 'absolute', width: TICK_LABEL_WIDTH, marginLeft: -TICK_LABEL_WIDTH / 2 },
});
