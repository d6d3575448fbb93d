import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { useComposition } from '@/data/workspace/use-query';
import { hasAromatics, type Composition } from '@/shared/formulation/composition';
import { assessSafety } from '@/shared/formulation/safety/assess-safety';
import { formatAllergenLabel, SCREENING_NOTICE } from '@/shared/formulation/safety/describe-safety';
import { useServices } from '@/shared/services';
import { Button } from '@/shared/ui/button';
import { BackHeader } from '@/shared/ui/header';
import { IconButton } from '@/shared/ui/icon-button';
import { Column } from '@/shared/ui/layout';
import { NoMaterialsScreen } from '@/shared/ui/no-materials-screen';
import { NotFoundScreen } from '@/shared/ui/not-found-screen';
import { Screen } from '@/shared/ui/screen';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { Text } from '@/shared/ui/text';
import { useShowToast } from '@/shared/ui/toast-context';
import { VirtualList } from '@/shared/ui/virtual-list';
import { createLabelItems, createLimitItems } from './list-items';
import { VerdictCard } from './verdict-card';

const VIEW_OPTIONS = [
  { value: 'limits', label: 'Limits' },
  { value: 'label', label: 'Allergen label' },
] as const;

export function SafetyScreen({ formulaId }: { formulaId: string }): ReactElement {
  const composition = useComposition(formulaId);
  if (!composition) return <NotFoundScreen subject="Formula" />;
  if (!hasAromatics(composition)) return <NoMaterialsScreen title="Safety" />;
  return <SafetyReport composition={composition} />;
}

function SafetyReport({ composition }: { composition: Composition }): ReactElement {
  const [view, setView] = useState<'limits' | 'label'>('limits');
  const assessment = assessSafety(composition, SAFETY_TABLES);
  const formulaId = composition.formula.id;

  const exportButton = (
    <IconButton
      icon={Share}
      label="Export safety summary"
      onPress={() => router.push({ pathname: '/sheets/export', params: { formulaId, safety: 1 } })}
    />
  );
  const balanceButton = assessment.verdict === 'over' && (
    <Button
      label="Bring within limits"
      icon={Scale}
      onPress={() =>
        router.push({ pathname: '/sheets/balance', params: { formulaId, only: 'safety' } })
      }
    />
  );
  const copyButton = assessment.allergens.length > 0 && (
    <CopyLabelButton label={formatAllergenLabel(assessment)} />
  );

  return (
    <Screen
      header={<BackHeader title="Safety" formula={composition.formula} actions={exportButton} />}
      footer={view === 'limits' ? balanceButton : copyButton}
      isScrollable={false}
    >
      <VirtualList
        ListHeaderComponent={
          <Column gap="md">
            <VerdictCard assessment={assessment} formula={composition.formula} />
            <Text variant="caption" color="textMuted" align="center">
              {SCREENING_NOTICE}
            </Text>
            <SegmentedControl label="Show" options={VIEW_OPTIONS} value={view} onChange={setView} />
          </Column>
        }
        data={view === 'limits' ? createLimitItems(assessment) : createLabelItems(assessment)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => item.element}
      />
    </Screen>
  );
}

function CopyLabelButton({ label }: { label: string }): ReactElement {
  const { clipboard } = useServices();
  const showToast = useShowToast();

  function handlePress(): void {
    clipboard.writeText(label).then(
      () => showToast({ message: 'Label copied' }),
      () => showToast({ message: "Couldn't copy the label", tone: 'danger' }),
    );
  }

  return <Button label="Copy label" icon={Copy} onPress={handlePress} />;
}
