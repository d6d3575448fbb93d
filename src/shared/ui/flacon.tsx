import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme/use-colors';
import { FLACON_SHAPES, FLACON_SIZE } from './flacon-shapes';

/** The app's mark: a flacon that holds the three tiers. */
export function Flacon({ height = 180 }: { height?: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg
        width={(height * FLACON_SIZE.width) / FLACON_SIZE.height}
        height={height}
        viewBox={`0 0 ${FLACON_SIZE.width} ${FLACON_SIZE.height}`}
      >
        {FLACON_SHAPES.map(({ path, color, isOutline }) => (
          <Path
            key={path}
            d={path}
            fill={isOutline ? 'none' : colors[color]}
            stroke={isOutline ? colors[color] : 'none'}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}
