import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FormulaSummary } from '@/data/repositories/formula-repository';
import { formatTrialLabel } from '@/shared/format/format-formula-names';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/use-colors';
import { SeriesSwatch } from '@/shared/ui/charts/series-swatch';
import { Icon } from '@/shared/ui/icon';
import { IconButton } from '@/shared/ui/icon-button';
import { Row } from '@/shared/ui/layout';
import { SelectDialog } from '@/shared/ui/select';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';
import { selectTrial, SIDE_STYLES, swapSides, type Side, type TrialPair } from './trial-pair';

interface TrialSelectorsProps {
  trials: FormulaSummary[];
  pair: TrialPair;
  onChange(pair: TrialPair): void;
}

export function TrialSelectors(props: TrialSelectorsProps): ReactElement {
  return (
    <Row style={styles.row}>
      <TrialSelector side="A" {...props} />
      <IconButton
        icon={ArrowLeftRight}
        label="Swap A and B"
        variant="muted"
        onPress={() => props.onChange(swapSides(props.pair))}
      />
      <TrialSelector side="B" {...props} />
    </Row>
  );
}

function TrialSelector({
  side,
  trials,
  pair,
  onChange,
}: TrialSelectorsProps & { side: Side }): ReactElement {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const hasSeveralNames = trials.some(({ name }) => name !== trials[0]?.name);
  const newestFirstOptions = trials
    .map((trial) => ({
      value: trial.id,
      label: formatTrialLabel(trial),
      detail: hasSeveralNames ? trial.name : undefined,
    }))
    .reverse();
  const label = newestFirstOptions.find(({ value }) => value === pair[side])?.label;
  return (
    <>
      <Touchable
        aria-label={`${side}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={[styles.selector, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <Row isWrapping isFlexible style={styles.label}>
          <Row gap="xs" style={styles.side}>
            <SeriesSwatch series={SIDE_STYLES[side]} />
            <Text variant="secondaryStrong" color={SIDE_STYLES[side].color}>
              {side}
            </Text>
          </Row>
          <Text variant="secondaryMedium">{label}</Text>
        </Row>
        <Icon icon={ChevronDown} size={14} />
      </Touchable>
      {isOpen && (
        <SelectDialog
          title={`Choose trial ${side}`}
          options={newestFirstOptions}
          value={pair[side]}
          onChange={(formulaId) => onChange(selectTrial(pair, side, formulaId))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  label: { gap: 0, paddingVertical: SPACING.xs },
  side: { marginRight: 6 },
  selector: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    paddingRight: 6,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
