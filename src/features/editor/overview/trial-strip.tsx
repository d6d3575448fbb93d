import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { selectFamilyTrials } from '@/data/repositories/formula-repository';
import { useCloneTrial } from '@/data/workspace/use-clone-trial';
import { useLiveQuery } from '@/data/workspace/use-query';
import { formatTrialLabel } from '@/shared/format/format-formula-names';
import { SPACING } from '@/shared/theme/tokens';
import { Chip } from '@/shared/ui/chip';
import { Row } from '@/shared/ui/layout';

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
  const cloneTrial = useCloneTrial(showTrial);
  const trials = useLiveQuery(({ database }) => selectFamilyTrials(database, rootId));
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToChip(chipOffset: number): void {
    scrollViewRef.current?.scrollTo({ x: chipOffset - LEADING_WIDTH, animated: false });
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
      <Chip
        label="Clone trial"
        icon={CopyPlus}
        isDashed
        ignoresDoubleTap
        onPress={() => cloneTrial(formulaId)}
      />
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
      label={formatTrialLabel({ trialNumber })}
      isSelected={isSelected}
      onPress={() => showTrial(formulaId)}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginLeft: -SPACING.lg },
  content: { gap: SPACING.sm, paddingLeft: SPACING.lg },
});
