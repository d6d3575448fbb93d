import type { PathProps } from 'react-native-svg';
import type { ColorName, Colors } from '../../theme/colors';

export interface SeriesStyle {
  color: ColorName;
  isDashed?: boolean;
  isFilled?: boolean;
}

export interface Series extends SeriesStyle {
  id: string;
  values: number[];
}

export function getStrokeProps({ color, isDashed }: SeriesStyle, colors: Colors): PathProps {
  return {
    stroke: colors[color],
    strokeWidth: isDashed ? 1.75 : 2.25,
    strokeDasharray: isDashed ? '4 4' : undefined,
    strokeLinejoin: 'round',
  };
}
