import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useShareFile } from '@/data/files/use-share-file';
import { describeFailure } from '@/data/workspace/describe-failure';
import { useWorkspaceField } from '@/data/workspace/use-query';
import { Button } from '@/shared/ui/button';
import { ListCard } from '@/shared/ui/card';
import { goBack } from '@/shared/ui/go-back';
import { Sheet } from '@/shared/ui/sheet';
import { SwitchRow } from '@/shared/ui/switch-row';
import { Text } from '@/shared/ui/text';
import { useShowToast } from '@/shared/ui/toast-context';
import { useFormatter } from '@/shared/use-formatter';
import { formatMaterialsCsv } from './materials-csv';

export function ExportMaterialsSheet(): ReactElement {
  const materialsById = useWorkspaceField('materialsById');
  const inventoryByMaterialId = useWorkspaceField('inventoryByMaterialId');
  const { formatCount } = useFormatter();
  const shareFile = useShareFile();
  const showToast = useShowToast();
  const [includesInventory, setIncludesInventory] = useState(true);

  async function shareMaterials(): Promise<void> {
    const content = formatMaterialsCsv(
      materialsById.values(),
      includesInventory ? inventoryByMaterialId : new Map(),
    );
    const isShared = await shareFile({
      name: 'Mouillette materials.csv',
      mimeType: 'text/csv',
      content,
    });
    if (isShared) goBack();
  }

  function handleShare(): void {
    shareMaterials().catch((error: unknown) =>
      showToast({ message: describeFailure(error, "Couldn't export"), tone: 'danger' }),
    );
  }

  return (
    <Sheet
      title="Export materials"
      subtitle={`${formatCount(materialsById.size, 'material')}, as a CSV file for any spreadsheet`}
      footer={<Button label="Share CSV" icon={Share} onPress={handleShare} />}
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
