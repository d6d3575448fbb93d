import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeBatchSize } from '@/shared/format/describe-batch';
import type { FormulaHeader } from '@/shared/formulation/records/formula';
import type { SafetyAssessment } from '@/shared/formulation/safety/assess-safety';
import {
  describeStrength,
  describeVerdict,
  formatMaxStrength,
} from '@/shared/formulation/safety/describe-safety';
import { getFormulaHref } from '@/shared/routes';
import { TONE_COLOR_NAMES, type Tone } from '@/shared/theme/colors';
import { RADIUS, SPACING } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/use-colors';
import { TextButton } from '@/shared/ui/button';
import { Icon } from '@/shared/ui/icon';
import { Column, Row } from '@/shared/ui/layout';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';

const VERDICT_APPEARANCE: Record<SafetyAssessment['verdict'], { tone: Tone; icon: LucideIcon }> = {
  over: { tone: 'danger', icon: ShieldAlert },
  incomplete: { tone: 'warning', icon: ShieldQuestionMark },
  within: { tone: 'success', icon: ShieldCheck },
};

interface VerdictCardProps {
  assessment: SafetyAssessment;
  formula: FormulaHeader;
}

/** An undiluted concentrate is headed by its highest strength, since it is not worn as it is. */
export function VerdictCard({ assessment, formula }: VerdictCardProps): ReactElement {
  const colors = useColors();
  const format = useFormatter();
  const { tone, icon } = VERDICT_APPEARANCE[assessment.verdict];
  const { text, surface } = TONE_COLOR_NAMES[tone];
  const isUndiluted = assessment.concentratePercent === 100;
  return (
    <Column gap="xs" style={[styles.card, { backgroundColor: colors[surface] }]}>
      {isUndiluted && (
        <Column style={styles.headline}>
          <Text variant="sectionLabel" color={text}>
            Highest strength by weight
          </Text>
          <Text role="heading" variant="keyFigure" color={text}>
            {formatMaxStrength(assessment, format)}
          </Text>
        </Column>
      )}
      <Row>
        <Icon icon={icon} color={text} size={isUndiluted ? 18 : 22} />
        <Text
          role="heading"
          variant={isUndiluted ? 'bodyStrong' : 'cardTitle'}
          color={text}
          isFlexible
        >
          {describeVerdict(assessment, format)}
        </Text>
      </Row>
      <Text variant="secondary" color={text}>
        {describeStrength(assessment, format)}
      </Text>
      <Row justify="space-between" isWrapping>
        <Text variant="secondary" color={text}>
          For {describeBatchSize(formula, format)}
        </Text>
        <TextButton
          label="Change batch"
          color={text}
          onPress={() => router.dismissTo(getFormulaHref(formula.id, 'batch'))}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, paddingBottom: SPACING.xs, borderRadius: RADIUS.card },
  headline: { paddingBottom: SPACING.xs },
});
