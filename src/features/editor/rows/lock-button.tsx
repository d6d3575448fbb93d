import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { updateRowFields } from '@/data/actions/update-row-fields';
import { useRunAction } from '@/data/workspace/use-run-action';
import { useServices } from '@/shared/services';
import { IconButton } from '@/shared/ui/icon-button';

interface LockButtonProps {
  formulaId: string;
  itemId: string;
  name: string;
  isLocked: boolean;
}

export function LockButton({ formulaId, itemId, name, isLocked }: LockButtonProps): ReactElement {
  const runAction = useRunAction();
  const { playHaptic } = useServices();

  function toggleLock(): void {
    if (runAction(updateRowFields, formulaId, itemId, { locked: !isLocked }).isSaved) playHaptic();
  }

  return (
    <IconButton
      icon={isLocked ? Lock : LockOpen}
      label={`${isLocked ? 'Unlock' : 'Lock'} ${name}`}
      variant={isLocked ? 'plain' : 'muted'}
      onPress={toggleLock}
    />
  );
}
