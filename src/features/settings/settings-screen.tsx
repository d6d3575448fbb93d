import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { updateSettings } from '@/data/actions/update-settings';
import { useWorkspaceField } from '@/data/workspace/use-query';
import { useRunAction } from '@/data/workspace/use-run-action';
import { SPACING } from '@/shared/theme/tokens';
import { ListCard } from '@/shared/ui/card';
import { TabHeader } from '@/shared/ui/header';
import { Column } from '@/shared/ui/layout';
import { ListRow } from '@/shared/ui/list-row';
import { Screen } from '@/shared/ui/screen';
import { Section } from '@/shared/ui/section';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { Text } from '@/shared/ui/text';
import { CurrencyRow } from './currency-row';
import { TierTargetsSection } from './tier-targets-section';

const UNIT_OPTIONS = [
  { value: 'grams', label: 'Grams' },
  { value: 'drops', label: 'Drops' },
] as const;

export function SettingsScreen({ backupSection }: { backupSection: ReactNode }): ReactElement {
  const runAction = useRunAction();
  const settings = useWorkspaceField('settings');
  return (
    <Screen isTab header={<TabHeader title="Settings" />}>
      <Section title="Show first">
        <SegmentedControl
          label="Show first"
          options={UNIT_OPTIONS}
          value={settings.unitsFirst}
          onChange={(unitsFirst) => runAction(updateSettings, { unitsFirst })}
        />
      </Section>
      <TierTargetsSection />
      {backupSection}
      <ListCard>
        <CurrencyRow />
        <ListRow title="About" onPress={() => router.push('/about')} />
      </ListCard>
      <Column align="center" style={styles.footer}>
        <Text variant="cardTitle">Mouillette</Text>
        <Text variant="secondary" color="textMuted" align="center">
          No account. No servers. Works offline.
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } });
