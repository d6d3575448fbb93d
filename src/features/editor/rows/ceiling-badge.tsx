import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { clampFormula } from '@/data/actions/clamp-formula';
import { useRunAction } from '@/data/workspace/use-run-action';
import type { Material } from '@/shared/formulation/records/material';
import { useServices } from '@/shared/services';
import { RADIUS, SPACING } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/use-colors';
import { Icon } from '@/shared/ui/icon';
import { Row } from '@/shared/ui/layout';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';
import { useFormatter } from '@/shared/use-formatter';

interface CeilingBadgeProps {
  formulaId: string;
  material: Material;
  /** The row's own name then does not say which material is meant. */
  isInAccord: boolean;
}

export function CeilingBadge({ formulaId, material, isInAccord }: CeilingBadgeProps): ReactElement {
  const colors = useColors();
  const runAction = useRunAction();
  const { playHaptic } = useServices();
  const { formatNumber } = useFormatter();
  const reason =
    material.ceilingPercent === 0
      ? 'Not allowed'
      : `Over its ${formatNumber(material.ceilingPercent)}% ceiling`;

  function clampMaterial(): void {
    if (runAction(clampFormula, formulaId, material.id).isSaved) playHaptic();
  }

  return (
    <Touchable
      aria-label={`Clamp ${material.name}. ${reason}`}
      onPress={clampMaterial}
      style={styles.touchArea}
    >
      <Row style={[styles.badge, { backgroundColor: colors.dangerSurface }]}>
        <Icon icon={TriangleAlert} color="danger" size={15} />
        <Text variant="secondaryMedium" color="danger" isFlexible>
          {isInAccord ? `${material.name}: ${reason.toLowerCase()}` : reason}
        </Text>
        <Text variant="secondaryStrong" color="danger">
          Clamp
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { paddingHorizontal: SPACING.lg, paddingBottom: 10 },
  badge: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.field },
});
