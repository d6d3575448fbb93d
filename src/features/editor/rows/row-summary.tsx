import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getSheetHref } from '@/shared/routes';
import { SPACING } from '@/shared/theme/tokens';
import { TextButton } from '@/shared/ui/button';
import { Row } from '@/shared/ui/layout';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';
import type { ListEntry } from './list-entries';

interface RowSummaryProps {
  formulaId: string;
  entries: ListEntry[];
  onShowEntry(index: number): void;
}

/** The line above the rows. In a long formula, it leads to a ceiling badge that is out of view. */
export function RowSummary({
  formulaId,
  entries,
  onShowEntry,
}: RowSummaryProps): ReactElement | null {
  const { formatCount } = useFormatter();
  const rowEntries = entries.filter((entry) => entry.type === 'row');
  if (rowEntries.length === 0) return null;

  const overCeilingCount = new Set(rowEntries.flatMap((entry) => entry.overCeilingMaterials)).size;
  const firstOverCeilingIndex = entries.findIndex(
    (entry) => entry.type === 'row' && entry.overCeilingMaterials.length > 0,
  );
  return (
    <Row justify="space-between" isWrapping style={styles.root}>
      <Row gap="md">
        <Text variant="secondary" color="textMuted">
          {formatCount(rowEntries.length, 'row')}
        </Text>
        {overCeilingCount > 0 && (
          <TextButton
            label={`${overCeilingCount} over ceiling`}
            icon={TriangleAlert}
            color="danger"
            onPress={() => onShowEntry(firstOverCeilingIndex)}
          />
        )}
      </Row>
      <TextButton
        label="Export PDF"
        icon={FileText}
        onPress={() => router.push(getSheetHref(formulaId, 'export'))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  root: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
