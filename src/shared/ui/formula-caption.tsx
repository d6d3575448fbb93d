import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatTrialLabel } from '../format/format-formula-names';
import type { FormulaHeader } from '../formulation/records/formula';
import { Row } from './layout';
import { Text } from './text';

export type CaptionedFormula = Pick<FormulaHeader, 'name' | 'trialNumber'>;

/** "Fig & Cedar · Trial 3" on one line. A long name is truncated, never the trial number. */
export function FormulaCaption({ formula }: { formula: CaptionedFormula }): ReactElement {
  return (
    <Row gap="xs" style={styles.caption}>
      <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.name}>
        {formula.name}
      </Text>
      <Text variant="secondary" color="textMuted" style={styles.trial}>
        · {formatTrialLabel(formula)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { maxWidth: '100%', flexShrink: 1 },
  name: { flexShrink: 1 },
  trial: { flexShrink: 0 },
});
