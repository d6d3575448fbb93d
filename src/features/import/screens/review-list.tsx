import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { importRecords, type ImportedRecords } from '@/data/actions/import-records';
import type { ImportReviewRequest } from '@/data/requests/request';
import { useRunTask } from '@/data/workspace/use-run-task';
import { useWorkspace } from '@/data/workspace/workspace-context';
import { getFormulaHref } from '@/shared/routes';
import { Button } from '@/shared/ui/button';
import { BackHeader } from '@/shared/ui/header';
import { Column } from '@/shared/ui/layout';
import { Screen } from '@/shared/ui/screen';
import { useShowToast } from '@/shared/ui/toast-context';
import { useDiscardGuard } from '@/shared/ui/use-discard-guard';
import { VirtualList } from '@/shared/ui/virtual-list';
import { useFormatter } from '@/shared/use-formatter';
import type { Draft } from '../reading/draft';
import { createRecords } from '../review/create-records';
import { NO_DECISIONS } from '../review/decisions';
import { describeAdditions } from './describe-additions';
import { listReviewItems } from './list-review-items';
import { ProblemsBanner } from './problems-banner';
import { ReviewDialog, type DialogSubject } from './review-dialog';
import { ReviewItemView } from './review-item-view';
import { ReviewSummary } from './review-summary';
import { useReviewSession } from './use-review-session';

/** Leaves the import for what it added: one family's latest trial, or the list that grew. */
function openImportedRecords({ formulas }: ImportedRecords): void {
  const lastFormula = formulas.at(-1);
  router.dismissTo(lastFormula ? '/' : '/materials');
  if (lastFormula && formulas.every(({ rootId }) => rootId === lastFormula.rootId)) {
    router.push(getFormulaHref(lastFormula.id));
  }
}

export function ReviewList({
  request,
  draft,
}: {
  request: ImportReviewRequest;
  draft: Draft;
}): ReactElement {
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const { runTask, progressDialog } = useRunTask();
  const session = useReviewSession(request, draft);
  const [dialogSubject, setDialogSubject] = useState<DialogSubject>();
  const [areProblemsListed, setAreProblemsListed] = useState(false);
  const [expandedKey, setExpandedKey] = useState<string>();
  const discardGuard = useDiscardGuard(session.context.decisions !== NO_DECISIONS);
  const { review } = session;
  const [firstProblem] = review.problems;
  const additions = describeAdditions(review, formatter);

  async function confirmImport(): Promise<void> {
    const result = await runTask('Importing', async (reportProgress) => {
      const records = createRecords(
        review,
        session.context.decisions.pricedGrams,
        workspace.services,
      );
      await importRecords(workspace, records, reportProgress);
      return records;
    });
    if (!result.isSaved) return;
    showToast({ message: `Added ${additions}` });
    discardGuard.markSaved();
    openImportedRecords(result.value);
  }

  const footer = firstProblem ? (
    <Button
      label={`Fix ${formatter.formatCount(review.problems.length, 'thing')} to continue`}
      onPress={() => setDialogSubject(firstProblem)}
    />
  ) : (
    <Button
      label={additions ? `Add ${additions}` : 'Nothing new to add'}
      isDisabled={!additions}
      onPress={confirmImport}
    />
  );

  return (
    <Screen header={<BackHeader title="Review import" />} footer={footer} isScrollable={false}>
      <VirtualList
        data={listReviewItems(review, { areProblemsListed, expandedKey })}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => (
          <ReviewItemView
            item={item}
            session={session}
            onOpenDialog={setDialogSubject}
            onExpand={setExpandedKey}
          />
        )}
        ListHeaderComponent={
          <Column gap="md">
            <ReviewSummary
              session={session}
              onEditColumns={() => setDialogSubject({ kind: 'columns' })}
            />
            <ProblemsBanner
              session={session}
              areAllListed={areProblemsListed}
              onToggleList={() => setAreProblemsListed(!areProblemsListed)}
              onFix={setDialogSubject}
            />
          </Column>
        }
      />
      {dialogSubject && (
        <ReviewDialog
          subject={dialogSubject}
          session={session}
          onClose={() => setDialogSubject(undefined)}
        />
      )}
      {progressDialog}
      {discardGuard.dialog}
    </Screen>
  );
}
