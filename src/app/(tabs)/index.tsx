import type { ReactElement } from 'react';
import { BackupReminder } from '@/features/backup/backup-reminder';
import { FormulasScreen } from '@/features/formulas/formulas-screen';

export default function FormulasRoute(): ReactElement {
  return <FormulasScreen reminder={<BackupReminder />} />;
}
