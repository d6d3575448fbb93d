import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme/use-colors';
import { getStrokeProps, type SeriesStyle } from './series';

/** A sample of a series' line, for a legend. */
export function SeriesSwatch({ series }: { series: SeriesStyle }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={20} height={4}>
        <Path d="M0 2H20" {...getStrokeProps(series, colors)} />
      </Svg>
    </View>
  );
}
