import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Composition } from '@/shared/formulation/composition';
import { calculateIntensities, createEvaporationModel } from '@/shared/formulation/evaporation';
import { RADIUS } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/use-colors';

const SIZE = 76;
const PEAK_HEIGHT = SIZE * 0.92;
const SEGMENT_COUNT = 16;
const DURATION_HOURS = 24;

function createAreaPath(intensities: number[]): string {
  const points = intensities.map((intensity, index) => {
    const x = (index / SEGMENT_COUNT) * SIZE;
    const y = SIZE - (intensity / 100) * PEAK_HEIGHT;
    return `L${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M0 ${SIZE}${points.join('')}V${SIZE}Z`;
}

/** The evaporation curve with its tiers stacked, on a square-root time axis. */
export function CurveThumbnail({ composition }: { composition: Composition }): ReactElement {
  const colors = useColors();
  const model = createEvaporationModel(composition);
  const samples = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    calculateIntensities(model, (index / SEGMENT_COUNT) ** 2 * DURATION_HOURS),
  );
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
      <Svg width={SIZE} height={SIZE}>
        <Path d={createAreaPath(samples.map(({ total }) => total))} fill={colors.tierTop} />
        <Path
          d={createAreaPath(samples.map(({ Heart, Base }) => Heart + Base))}
          fill={colors.tierHeart}
        />
        <Path d={createAreaPath(samples.map(({ Base }) => Base))} fill={colors.tierBase} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.control, overflow: 'hidden' } });
