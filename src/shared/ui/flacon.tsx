import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../theme/use-colors';

/** The app's mark: a flacon that holds the three tiers. */
export function Flacon({ height = 180 }: { height?: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={(height * 124) / 182} height={height} viewBox="0 0 124 182">
        <Rect x={38} y={1} width={48} height={38} rx={9} fill={colors.text} />
        <Path d="M47 38V52M77 38V52" stroke={colors.text} strokeWidth={2} />
        <Rect
          x={2}
          y={52}
          width={120}
          height={128}
          rx={28}
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
        />
        <Path d="M10 85Q32 78 60 85T114 85V120H10Z" fill={colors.tierTop} />
        <Path d="M10 112Q34 118 60 111T114 111V150H10Z" fill={colors.tierHeart} />
        <Path
          d="M10 143Q34 136 62 143T114 143V152A20 20 0 0 1 94 172H30A20 20 0 0 1 10 152Z"
          fill={colors.tierBase}
        />
      </Svg>
    </View>
  );
}
