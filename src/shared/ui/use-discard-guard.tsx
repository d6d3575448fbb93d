import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { Dialog } from './dialog';

interface DiscardGuard {
  /** Call it after a save, so that leaving asks nothing. */
  markSaved(): void;
  /** The question, for the caller to render. */
  dialog: ReactElement | null;
}

/** Asks before the back button or gesture leaves a form that `hasChanges`. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  // A covered route cannot show the question, and is removed only by a flow that has finished.
  const isFocused = useIsFocused();
  usePreventRemove(hasChanges && isFocused, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(undefined);
    navigation.dispatch(action);
  }

  return {
    markSaved() {
      isSavedRef.current = true;
    },
    dialog: blockedAction ? (
      <Dialog
        title="Discard your changes?"
        message="They have not been saved."
        actions={[
          { label: 'Discard', variant: 'danger', onPress: () => discardChanges(blockedAction) },
        ]}
        closeLabel="Keep editing"
        onClose={() => setBlockedAction(undefined)}
      />
    ) : null,
  };
}
