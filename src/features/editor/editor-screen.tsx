import type { ReactElement } from 'react';
import { useComposition } from '@/data/workspace/use-query';
import { NotFoundScreen } from '@/shared/ui/not-found-screen';
import { Screen } from '@/shared/ui/screen';
import { CompositionContext } from './composition-context';
import { EditorFooter } from './editor-footer';
import { EditorHeader } from './editor-header';
import { NotesField } from './notes-field';
import { FormulaOverview } from './overview/formula-overview';
import { RowList } from './rows/row-list';

export function EditorScreen({ formulaId }: { formulaId: string }): ReactElement {
  const composition = useComposition(formulaId);
  if (!composition) return <NotFoundScreen subject="Formula" />;
  const { notes } = composition.formula;
  return (
    <Screen
      isScrollable={false}
      header={<EditorHeader formulaId={formulaId} />}
      footer={<EditorFooter formula={composition.formula} />}
    >
      <CompositionContext value={composition}>
        <RowList
          header={<FormulaOverview />}
          footer={<NotesField key={formulaId} formulaId={formulaId} notes={notes} />}
        />
      </CompositionContext>
    </Screen>
  );
}
