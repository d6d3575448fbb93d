import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import { CardSegment } from '@/shared/ui/card';
import { Icon } from '@/shared/ui/icon';
import { ListRow } from '@/shared/ui/list-row';
import { Tag } from '@/shared/ui/tag';
import { useFormatter } from '@/shared/use-formatter';
import { editFormula } from '../review/decisions';
import { describeProblem } from './describe-problem';
import { EntryRow } from './entry-row';
import { describeFormula, FormulaOptions } from './formula-options';
import type { ReviewItem } from './list-review-items';
import type { DialogSubject } from './review-dialog';
import type { ReviewSession } from './use-review-session';

interface ReviewItemViewProps {
  item: ReviewItem;
  session: ReviewSession;
  onOpenDialog(subject: DialogSubject): void;
  onExpand(formulaKey: string | undefined): void;
}

function ItemContent({ item, session, onOpenDialog, onExpand }: ReviewItemViewProps): ReactElement {
  const formatter = useFormatter();
  switch (item.kind) {
    case 'problem':
      return (
        <ListRow
          leading={<Icon icon={TriangleAlert} color="warning" />}
          title={describeProblem(item.problem, formatter)}
          subtitle={
            'formula' in item.problem && session.review.formulas.length > 1
              ? item.problem.formula?.name
              : undefined
          }
          onPress={() => onOpenDialog(item.problem)}
        />
      );
    case 'formula':
      return (
        <ListRow
          title={item.formula.name}
          subtitle={describeFormula(item.formula, formatter)}
          trailing={
            <>
              {item.formula.isFinishedPerfume && <Tag label="Finished" />}
              <Icon icon={item.isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={16} />
            </>
          }
          onPress={() => onExpand(item.isExpanded ? undefined : item.formula.key)}
        />
      );
    case 'options':
      return (
        <FormulaOptions
          formula={item.formula}
          onEdit={(edit) =>
            session.updateDecisions((decisions) => editFormula(decisions, item.formula.key, edit))
          }
        />
      );
    case 'entry':
      return (
        <EntryRow
          entry={item.entry}
          suggestMaterial={session.suggestMaterial}
          pricedGrams={session.context.decisions.pricedGrams}
          onPress={() => onOpenDialog(item)}
        />
      );
  }
}

export function ReviewItemView(props: ReviewItemViewProps): ReactElement {
  const { kind, isFirst, isLast } = props.item;
  const content = <ItemContent {...props} />;
  return (
    <View style={isFirst && styles.first}>
      {kind === 'options' ? (
        content
      ) : (
        <CardSegment isFirst={isFirst} isLast={isLast}>
          {content}
        </CardSegment>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ first: { paddingTop: SPACING.md } });
