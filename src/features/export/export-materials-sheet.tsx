import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useExportTask } from '@/data/files/use-export-task';
import { useWorkspaceField } from '@/data/workspace/use-query';
import { Button } from '@/shared/ui/button';
import { ListCard } from '@/shared/ui/card';
import { Sheet } from '@/shared/ui/sheet';
import { SwitchRow } from '@/shared/ui/switch-row';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';
import { formatMaterialsCsv } from './materials-csv';
import { useShareAndClose } from './use-share-and-close';

export function ExportMaterialsSheet(): ReactElement {
  const materialsById = useWorkspaceField('materialsById');
  const inventoryByMaterialId = useWorkspaceField('inventoryByMaterialId');
  const { formatCount } = useFormatter();
  const shareAndClose = useShareAndClose();
  const { isExporting, runExport } = useExportTask();
  const [includesInventory, setIncludesInventory] = useState(true);

  async function shareMaterials(): Promise<void> {
    const content = formatMaterialsCsv(
      materialsById.values(),
      includesInventory ? inventoryByMaterialId : new Map(),
    );
    await shareAndClose({ name: 'Mouillette materials.csv', mimeType: 'text/csv', content });
  }

  return (
    <Sheet
      title="Export materials"
      subtitle={`${formatCount(materialsById.size, 'material')}, as a CSV file for any spreadsheet`}
      footer={
        <Button
          label="Share CSV"
          icon={Share}
          isDisabled={isExporting}
          onPress={() => runExport(shareMaterials)}
        />
      }
    >
      <ListCard>
        <SwitchRow
          title="Include my inventory"
          subtitle="Prices, stock, suppliers and dilutions"
          isOn={includesInventory}
          onChange={setIncludesInventory}
        />
      </ListCard>
      <Text variant="secondary" color="textMuted">
        Constituents and pairings are not included. A full backup, in Settings, keeps everything.
      </Text>
    </Sheet>
  );
}
