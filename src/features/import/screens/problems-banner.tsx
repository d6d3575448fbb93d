import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/shared/theme/tokens';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { Column, Row } from '@/shared/ui/layout';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';
import { useFormatter } from '@/shared/use-formatter';
import { editRows } from '../review/decisions';
import type { Problem } from '../review/review';
import { isUnread } from './describe-entry';
import { describeProblem } from './describe-problem';
import type { ReviewSession } from './use-review-session';

interface ProblemsBannerProps {
  session: ReviewSession;
  areAllListed: boolean;
  onToggleList(): void;
  onFix(problem: Problem): void;
}

const PREVIEW_COUNT = 3;

export function ProblemsBanner({
  session,
  areAllListed,
  onToggleList,
  onFix,
}: ProblemsBannerProps): ReactElement | null {
  const formatter = useFormatter();
  const { problems } = session.review;
  if (problems.length === 0) return null;

  const unreadKeys = problems.flatMap((problem) =>
    problem.kind === 'entryFault' && problem.formula && isUnread(problem.entry)
      ? problem.entry.key
      : [],
  );
  const readKeys = problems.flatMap((problem) =>
    problem.kind === 'entryFault' && !isUnread(problem.entry) ? problem.entry.key : [],
  );
  const canToggleList = areAllListed || problems.length > PREVIEW_COUNT;
  return (
    <Banner
      tone="warning"
      title={formatter.formatCount(problems.length, 'thing needs you', 'things need you')}
    >
      <Column style={styles.list}>
        {(areAllListed ? [] : problems.slice(0, PREVIEW_COUNT)).map((problem) => (
          <Touchable key={problem.key} onPress={() => onFix(problem)}>
            <Row gap="md" style={styles.problem}>
              <Text variant="secondary" color="warning" isFlexible>
                {describeProblem(problem, formatter)}
              </Text>
              <Text variant="secondaryStrong" color="warning">
                Fix
              </Text>
            </Row>
          </Touchable>
        ))}
      </Column>
      {canToggleList && (
        <Button
          label={areAllListed ? 'Hide the full list' : 'List them all'}
          variant="raised"
          onPress={onToggleList}
        />
      )}
      {unreadKeys.length > 1 && (
        <Button
          label={`Keep ${formatter.formatCount(unreadKeys.length, 'unread line')} as notes`}
          variant="raised"
          onPress={() =>
            session.updateDecisions((decisions) =>
              editRows(decisions, unreadKeys, { disposal: 'note' }),
            )
          }
        />
      )}
      {areAllListed && readKeys.length > 1 && (
        <Button
          label={`Accept ${formatter.formatCount(readKeys.length, 'line')} as read`}
          variant="raised"
          onPress={() =>
            session.updateDecisions((decisions) =>
              editRows(decisions, readKeys, { isChecked: true }),
            )
          }
        />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -12, marginBottom: -6 },
  problem: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 4 },
});
