import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_RATING } from '@/shared/formulation/records/evaluation';
import { MIN_TOUCH_SIZE } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/use-colors';
import { Adjustable } from '@/shared/ui/adjustable';
import { Row } from '@/shared/ui/layout';
import { Text } from '@/shared/ui/text';

/** Where the sliders of an unrated trial rest. */
export const NEUTRAL_RATING = 5;

const LABEL_WIDTH = 74;
const VALUE_WIDTH = 20;
const MIN_SLIDER_WIDTH = 120;

interface RatingSliderProps {
  label: string;
  /** `undefined` while the trial is unrated. */
  rating: number | undefined;
  /** Returns whether `rating` was saved. */
  onChange(rating: number): boolean;
}

export function RatingSlider({ label, rating, onChange }: RatingSliderProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  // The native slider keeps its own position, so a failed save remounts it at the stored rating.
  const [failureCount, setFailureCount] = useState(0);
  const isRated = rating !== undefined;
  const position = rating ?? NEUTRAL_RATING;

  function handleChange(value: number): void {
    const newRating = Math.round(value);
    if (newRating !== rating && !onChange(newRating)) setFailureCount(failureCount + 1);
  }

  return (
    <Adjustable
      label={label}
      value={position}
      maximum={MAX_RATING}
      step={1}
      valueText={isRated ? `${rating} of ${MAX_RATING}` : 'Not rated'}
      onAdjust={handleChange}
    >
      <Row aria-hidden isWrapping>
        <Text variant="secondaryMedium" style={{ minWidth: LABEL_WIDTH * fontScale }}>
          {label}
        </Text>
        <Row style={styles.sliderAndValue}>
          <View style={styles.fill}>
            <Slider
              key={failureCount}
              testID={`slider-${label}`}
              value={position}
              maximumValue={MAX_RATING}
              step={1}
              tapToSeek
              minimumTrackTintColor={isRated ? colors.accent : colors.border}
              maximumTrackTintColor={colors.border}
              thumbTintColor={isRated ? colors.accent : colors.textMuted}
              onValueChange={handleChange}
              onSlidingComplete={handleChange}
              style={styles.slider}
            />
          </View>
          <Text
            variant="bodyStrong"
            color={isRated ? 'text' : 'textMuted'}
            align="right"
            isTabular
            style={{ minWidth: VALUE_WIDTH * fontScale }}
          >
            {rating ?? '–'}
          </Text>
        </Row>
      </Row>
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  sliderAndValue: { flexGrow: 1, flexBasis: MIN_SLIDER_WIDTH + VALUE_WIDTH },
  fill: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
