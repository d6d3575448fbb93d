import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { updateEvaluation } from '@/data/actions/update-evaluation';
import { useRunAction } from '@/data/workspace/use-run-action';
import { RADAR_AXES, type Radar } from '@/shared/formulation/records/evaluation';
import { SPACING } from '@/shared/theme/tokens';
import { Card } from '@/shared/ui/card';
import { describeRadar, RadarChart } from '@/shared/ui/charts/radar-chart';
import { IconButton } from '@/shared/ui/icon-button';
import { Tag } from '@/shared/ui/tag';
import { useShowToast } from '@/shared/ui/toast-context';
import { NEUTRAL_RATING, RatingSlider } from './rating-slider';

const NEUTRAL_RADAR: Radar = {
  freshness: NEUTRAL_RATING,
  sweetness: NEUTRAL_RATING,
  warmth: NEUTRAL_RATING,
  intensity: NEUTRAL_RATING,
  longevity: NEUTRAL_RATING,
};

interface RatingsCardProps {
  formulaId: string;
  radar: Radar | null;
}

export function RatingsCard({ formulaId, radar }: RatingsCardProps): ReactElement {
  const runAction = useRunAction();
  const showToast = useShowToast();

  function saveRadar(newRadar: Radar | null): boolean {
    return runAction(updateEvaluation, formulaId, { radar: newRadar }).isSaved;
  }

  function handleClear(): void {
    if (!saveRadar(null)) return;
    showToast({
      message: 'Ratings cleared',
      action: { label: 'Undo', onPress: () => saveRadar(radar) },
    });
  }

  return (
    <Card style={styles.card}>
      <RadarChart
        series={radar ? [{ id: 'trial', color: 'accent', isFilled: true, radar }] : []}
        summary={radar ? `Ratings: ${describeRadar(radar)}` : 'Not rated yet'}
      >
        {!radar && <Tag label="Slide to rate" />}
      </RadarChart>
      {radar && (
        <View style={styles.clearButton}>
          <IconButton icon={Eraser} label="Clear ratings" variant="muted" onPress={handleClear} />
        </View>
      )}
      <View>
        {RADAR_AXES.map(({ key, label }) => (
          <RatingSlider
            key={key}
            label={label}
            rating={radar?.[key]}
            onChange={(rating) => saveRadar({ ...(radar ?? NEUTRAL_RADAR), [key]: rating })}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  clearButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
