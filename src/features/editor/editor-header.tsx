import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { stepHistory } from '@/data/actions/step-history';
import { useWorkspaceField } from '@/data/workspace/use-query';
import { useRunAction } from '@/data/workspace/use-run-action';
import { getSheetHref } from '@/shared/routes';
import { BackHeader } from '@/shared/ui/header';
import { IconButton } from '@/shared/ui/icon-button';

export function EditorHeader({ formulaId }: { formulaId: string }): ReactElement {
  const runAction = useRunAction();
  const history = useWorkspaceField('historyByFormulaId').get(formulaId);
  return (
    <BackHeader
      actions={
        <>
          <IconButton
            icon={Undo2}
            label="Undo"
            isDisabled={!history?.undoStack.length}
            onPress={() => runAction(stepHistory, formulaId, 'undo')}
          />
          <IconButton
            icon={Redo2}
            label="Redo"
            isDisabled={!history?.redoStack.length}
            onPress={() => runAction(stepHistory, formulaId, 'redo')}
          />
          <IconButton
            icon={Share}
            label="Share"
            onPress={() => router.push(getSheetHref(formulaId, 'export'))}
          />
          <IconButton
            icon={Ellipsis}
            label="Formula menu"
            onPress={() => router.push(getSheetHref(formulaId, 'formula-menu'))}
          />
        </>
      }
    />
  );
}
