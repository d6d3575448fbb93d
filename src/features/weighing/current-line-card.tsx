import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { describeDilution } from '@/shared/format/describe-batch';
import { calculateDrops } from '@/shared/formulation/batch';
import { isTooSmallToWeigh } from '@/shared/formulation/weaker-stock';
import type {
  LineProgress,
  WeighingProgress,
} from '@/shared/formulation/weighing/weighing-progress';
import { SPACING } from '@/shared/theme/tokens';
import { getMaxFontScale, TYPOGRAPHY } from '@/shared/theme/typography';
import { ListCard } from '@/shared/ui/card';
import { TierDot } from '@/shared/ui/color-dot';
import { DecimalRow } from '@/shared/ui/decimal-row';
import { Column, Row } from '@/shared/ui/layout';
import { Tag } from '@/shared/ui/tag';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';
import { describeLineKind, formatLineGrams, getLineTier } from './describe-line';
import type { Weighing } from './use-weighing';

/** A digit's width over the font size. */
const DIGIT_ASPECT_RATIO = 0.62;
/** The screen's and the card's margins, and the unit, in points. */
const FIGURE_MARGIN = 96;

interface CurrentLineCardProps {
  current: LineProgress;
  weighing: Weighing;
}

export function CurrentLineCard({ current, weighing }: CurrentLineCardProps): ReactElement {
  const format = useFormatter();
  const { line, pouredGrams, remainingGrams, targetGrams } = current;
  const isTopUp = pouredGrams > 0 && remainingGrams > 0;
  const figure = formatLineGrams(line, remainingGrams || pouredGrams, format);
  const dilution = describeDilution(line, format);
  const isNeat = dilution === undefined && line.components.length > 0;
  const reading = format.formatGrams(weighing.progress.pouredGrams + remainingGrams);

  function describeAmount(): string | undefined {
    if (remainingGrams === 0) {
      return `Poured, for a target of ${formatLineGrams(line, targetGrams, format)} g`;
    }
    if (line.dropMassMg === null) return undefined;
    const drops = calculateDrops(remainingGrams, line.dropMassMg);
    return `${format.formatDrops(drops)} ${drops < 1.5 ? 'drop' : 'drops'}`;
  }
  const amountDetail = describeAmount();

  return (
    <ListCard>
      <Column gap="sm" align="center" aria-live="polite" style={styles.content}>
        <Tag
          label={`${describeLineKind(line)}${isNeat ? ' · neat' : ''}`}
          leading={<TierDot tier={getLineTier(line)} />}
        />
        <Text
          role="heading"
          variant={line.name.length > 24 ? 'cardTitle' : 'heading'}
          align="center"
        >
          {line.name}
        </Text>
        {dilution !== undefined && (
          <Text variant="figure" color="accent" align="center">
            {dilution}
          </Text>
        )}
        <ScaleFigure text={isTopUp ? `+${figure}` : figure} />
        {pouredGrams === 0 && isTooSmallToWeigh(remainingGrams) && (
          <Tag label="Too small to weigh" tone="warning" />
        )}
        <Column gap="xs">
          {amountDetail !== undefined && (
            <Text color="textMuted" align="center">
              {amountDetail}
            </Text>
          )}
          <Text variant="figure" align="center" isTabular>
            {remainingGrams > 0 ? 'Scale should read' : 'Scale reads'} {reading}&nbsp;g
          </Text>
        </Column>
      </Column>
      <DecimalRow
        label={isTopUp ? 'Added' : 'Poured'}
        hint={remainingGrams === 0 ? 'Type to correct it' : 'Only if it differs'}
        unit="g"
        width={124}
        value={weighing.draft.text}
        placeholder={figure}
        error={weighing.draft.error}
        onChangeText={weighing.changeText}
        onSubmitEditing={() => weighing.hasTypedAmount && weighing.confirmPour()}
      />
    </ListCard>
  );
}

export function AllWeighedCard({ progress }: { progress: WeighingProgress }): ReactElement {
  const { formatGrams } = useFormatter();
  return (
    <ListCard>
      <Column gap="sm" align="center" style={styles.content}>
        <Tag label="All weighed" tone="success" icon={CircleCheck} />
        <ScaleFigure text={formatGrams(progress.pouredGrams)} />
        <Text color="textMuted" align="center">
          Finish to keep the record and update your stock, or tap a row to correct it.
        </Text>
      </Column>
    </ListCard>
  );
}

/** As large as fits on one line: a figure that wrapped or was cut off would be misread. */
function ScaleFigure({ text }: { text: string }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, getMaxFontScale('scaleFigure'));
  const fittingSize = (width - FIGURE_MARGIN) / (text.length * DIGIT_ASPECT_RATIO * textScale);
  const fontSize = Math.min(TYPOGRAPHY.scaleFigure.fontSize, fittingSize);
  return (
    <Row gap="xs" align="baseline" accessible role="group" aria-label={`${text} grams`}>
      <Text variant="scaleFigure" isTabular style={{ fontSize }}>
        {text}
      </Text>
      <Text variant="heading" color="textMuted">
        g
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: 20 },
});
