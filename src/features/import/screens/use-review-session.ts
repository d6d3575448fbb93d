import { useMemo, useState } from 'react';
import type { ImportReviewRequest } from '@/data/requests/request';
import { useWorkspaceField } from '@/data/workspace/use-query';
import { createLazyGetter } from '@/shared/create-lazy-getter';
import { useShowToast } from '@/shared/ui/toast-context';
import { createMaterialMatcher } from '../matching/material-matcher';
import { createMaterialSuggester, type SuggestMaterial } from '../matching/suggest-material';
import type { Draft } from '../reading/draft';
import type { ReadingOptions } from '../reading/read-import';
import { buildReview, getDefaultFormulaName } from '../review/build-review';
import { NO_DECISIONS, type Decisions } from '../review/decisions';
import type { ReviewContext } from '../review/resolve-match';
import type { Review } from '../review/review';
import { tryReadImport } from './try-read-import';

export interface ReviewSession {
  draft: Draft;
  review: Review;
  context: ReviewContext;
  suggestMaterial: SuggestMaterial;
  updateDecisions(update: (decisions: Decisions) => Decisions): void;
  readAgain(options: ReadingOptions): void;
}

export function useReviewSession(
  { text, fileName }: ImportReviewRequest,
  initialDraft: Draft,
): ReviewSession {
  const materialsById = useWorkspaceField('materialsById');
  const showToast = useShowToast();
  const [reading, setReading] = useState({ draft: initialDraft, options: {} as ReadingOptions });
  const [decisions, setDecisions] = useState(NO_DECISIONS);

  // Both index every material, so they must outlive each decision.
  const { matchMaterial, suggestMaterial } = useMemo(() => {
    const materials = [...materialsById.values()];
    const getSuggester = createLazyGetter(() => createMaterialSuggester(materials));
    return {
      matchMaterial: createMaterialMatcher(materials),
      suggestMaterial: (name: string) => getSuggester()(name),
    };
  }, [materialsById]);

  function readAgain(changedOptions: ReadingOptions): void {
    const options = { ...reading.options, ...changedOptions };
    const result = tryReadImport(text, options);
    if (!result.isValid) return showToast({ message: result.message, tone: 'danger' });
    setReading({ draft: result.value, options });
    // Other columns make other rows, to which the edits no longer apply.
    if (changedOptions.columnRoles) {
      setDecisions(({ chosenMaterials }) => ({ ...NO_DECISIONS, chosenMaterials }));
    }
  }

  const { draft } = reading;
  const context = { decisions, matchMaterial, defaultName: getDefaultFormulaName(fileName) };
  const review = buildReview(draft, context);
  return { draft, review, context, suggestMaterial, updateDecisions: setDecisions, readAgain };
}
