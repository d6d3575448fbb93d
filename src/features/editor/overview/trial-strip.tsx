import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { cloneTrial } from '@/data/actions/clone-trial';
import { selectFamilyTrials } from '@/data/repositories/formula-repository';
import { useLiveQuery } from '@/data/workspace/use-query';
import { useRunAction } from '@/data/workspace/use-run-action';
import { SPACING } from '@/shared/theme/tokens';
import { Chip } from '@/shared/ui/chip';
import { Row } from '@/shared/ui/layout';
import { useShowToast } from '@/shared/ui/toast-context';

/** How much of the strip stays visible before the open trial, in points. */
const LEADING_WIDTH = 56;

/** Trials replace one another in the same screen, so Back still leaves the formula. */
function showTrial(formulaId: string): void {
  router.setParams({ formulaId });
}

interface TrialStripProps {
  formulaId: string;
  rootId: string;
}

/** The trials scroll sideways, while Clone trial stays in view. */
export function TrialStrip({ formulaId, rootId }: TrialStripProps): ReactElement {
  const runAction = useRunAction();
  const showToast = useShowToast();
  const trials = useLiveQuery(({ database }) => selectFamilyTrials(database, rootId));
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToChip(chipOffset: number): void {
    scrollViewRef.current?.scrollTo({ x: chipOffset - LEADING_WIDTH, animated: false });
  }

  function openClone(): void {
    const result = runAction(cloneTrial, formulaId);
    if (!result.isSaved) return;
    showTrial(result.value.id);
    showToast({ message: `You are now editing trial ${result.value.trialNumber}` });
  }

  return (
    <Row>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {trials.map(({ id, trialNumber }) =>
          id === formulaId ? (
            <View key={id} onLayout={(event) => scrollToChip(event.nativeEvent.layout.x)}>
              <TrialChip formulaId={id} trialNumber={trialNumber} isSelected />
            </View>
          ) : (
            <TrialChip key={id} formulaId={id} trialNumber={trialNumber} isSelected={false} />
          ),
        )}
      </ScrollView>
      <Chip label="Clone trial" icon={CopyPlus} isDashed ignoresDoubleTap onPress={openClone} />
    </Row>
  );
}

interface TrialChipProps {
  formulaId: string;
  trialNumber: number;
  isSelected: boolean;
}

function TrialChip({ formulaId, trialNumber, isSelected }: TrialChipProps): ReactElement {
  return (
    <Chip
      label={`Trial ${trialNumber}`}
      isSelected={isSelected}
      onPress={() => showTrial(formulaId)}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginLeft: -SPACING.lg },
  content: { gap: SPACING.sm, paddingLeft: SPACING.lg },
});
