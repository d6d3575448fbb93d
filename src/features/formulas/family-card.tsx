import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFocusedQuery } from '@/data/workspace/use-query';
import { formatTrialLabel } from '@/shared/format/format-formula-names';
import { GRADE_PROPERTIES } from '@/shared/formulation/vocabulary';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/tokens';
import { CardSegment, Divider } from '@/shared/ui/card';
import { Icon } from '@/shared/ui/icon';
import { Column, Row } from '@/shared/ui/layout';
import { Tag } from '@/shared/ui/tag';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';
import { useFormatter } from '@/shared/use-formatter';
import { CurveThumbnail } from './curve-thumbnail';
import type { FamilyEntry } from './list-entries';
import { loadTrialDetails } from './load-trial-details';
import { StatusTags } from './status-tags';
import { SwipeableTrial } from './swipeable-trial';

interface FamilyCardProps extends FamilyEntry {
  onToggle(rootId: string): void;
  onDelete(formulaId: string): void;
}

export function FamilyCard({
  formulaId,
  rootId,
  otherTrialCount,
  isExpanded,
  onToggle,
  onDelete,
}: FamilyCardProps): ReactElement | null {
  const { formatCount } = useFormatter();
  const details = useFocusedQuery((state) => loadTrialDetails(state, formulaId));
  if (!details) return null;

  const { formula, neatMaterials } = details.composition;
  const kindName = formula.isAccord ? 'Accord' : GRADE_PROPERTIES[formula.grade].name;
  const otherTrials = formatCount(otherTrialCount, 'other trial');
  return (
    <Column style={styles.card}>
      <CardSegment isFirst isLast={!isExpanded}>
        <SwipeableTrial formulaId={formulaId} onDelete={onDelete} style={styles.summary}>
          <CurveThumbnail composition={details.composition} />
          <Column isFlexible>
            <Text variant="cardTitle" numberOfLines={2}>
              {formula.name}
            </Text>
            <Text variant="secondary" color="textMuted">
              {kindName} · {formatCount(neatMaterials.length, 'material').replace(' ', '\u00A0')}
            </Text>
            <Row gap="xs" isWrapping style={styles.tags}>
              <Tag label={formatTrialLabel(formula)} />
              <StatusTags details={details} />
            </Row>
          </Column>
        </SwipeableTrial>
        {otherTrialCount > 0 && (
          <>
            <Divider />
            <Touchable
              aria-label={`${otherTrials} of ${formula.name}`}
              aria-expanded={isExpanded}
              onPress={() => onToggle(rootId)}
              style={styles.toggle}
            >
              <Text variant="secondaryMedium" color="textMuted" isFlexible>
                {otherTrials}
              </Text>
              <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={16} />
            </Touchable>
          </>
        )}
      </CardSegment>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  tags: { paddingTop: SPACING.sm },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
