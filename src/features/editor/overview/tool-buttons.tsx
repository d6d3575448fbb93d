import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Beaker from 'lucide-react-native/icons/beaker';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFormulaHref, type FormulaTool } from '@/shared/routes';
import { RADIUS, SPACING } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/use-colors';
import { Icon } from '@/shared/ui/icon';
import { Row } from '@/shared/ui/layout';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';

interface ToolButtonsProps {
  formulaId: string;
  isOverLimit: boolean;
}

export function ToolButtons({ formulaId, isOverLimit }: ToolButtonsProps): ReactElement {
  return (
    <Row gap="xs" align="flex-start" isWrapping>
      <ToolButton formulaId={formulaId} tool="bench" label="Bench" icon={ChartSpline} />
      <ToolButton formulaId={formulaId} tool="batch" label="Batch" icon={Beaker} />
      <ToolButton
        formulaId={formulaId}
        tool="safety"
        label="Safety"
        icon={isOverLimit ? ShieldAlert : Shield}
        isOverLimit={isOverLimit}
      />
      <ToolButton formulaId={formulaId} tool="evaluations" label="Evaluations" icon={NotebookPen} />
      <ToolButton formulaId={formulaId} tool="compare" label="Compare" icon={GitCompareArrows} />
    </Row>
  );
}

interface ToolButtonProps {
  formulaId: string;
  tool: FormulaTool;
  label: string;
  icon: LucideIcon;
  isOverLimit?: boolean;
}

function ToolButton({ formulaId, tool, label, icon, isOverLimit }: ToolButtonProps): ReactElement {
  const colors = useColors();
  const color = isOverLimit ? 'danger' : 'text';
  const circleColors = isOverLimit
    ? { backgroundColor: colors.dangerSurface, borderColor: colors.danger }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      aria-label={isOverLimit ? `${label}, over a limit` : label}
      onPress={() => router.push(getFormulaHref(formulaId, tool))}
      style={styles.button}
    >
      <View style={[styles.circle, circleColors]}>
        <Icon icon={icon} color={color} />
      </View>
      <Text variant="captionMedium" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '17%', alignItems: 'center', gap: SPACING.xs },
  circle: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
