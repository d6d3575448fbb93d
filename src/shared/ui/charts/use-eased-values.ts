import { useDerivedValue, withTiming, type DerivedValue } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../theme/tokens';

/** Follows `values` with an ease, unless Reduce Motion is on. Their count must stay the same. */
export function useEasedValues(values: number[]): DerivedValue<number[]> {
  return useDerivedValue(() => withTiming(values, { duration: ANIMATION_DURATION_MS }));
}
