import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from '../text';

/** Larger labels would leave no room for the plot. The figures beside a chart scale fully. */
const MAX_LABEL_SCALE = 1.3;

export function useChartLabelScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
}

/** Overlaid on a chart, because SVG text ignores the system's text size. */
export function ChartLabel(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_LABEL_SCALE} {...props} />
  );
}
