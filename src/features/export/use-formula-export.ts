import { helveticaPdfWriter } from '@modules/pdf-writer/helvetica-pdf-writer';
import { useExportTask } from '@/data/files/use-export-task';
import { useWorkspaceField } from '@/data/workspace/use-query';
import type { Composition } from '@/shared/formulation/composition';
import type { SafetyAssessment } from '@/shared/formulation/safety/assess-safety';
import { useServices } from '@/shared/services';
import { useShowToast } from '@/shared/ui/toast-context';
import { useFormatter } from '@/shared/use-formatter';
import { formatFormulaCsv } from './formula-csv';
import { formatFormulaText } from './formula-text';
import { createFormulaSheet } from './pdf/create-formula-sheet';
import { renderSheetPdf } from './pdf/render-sheet-pdf';
import { useShareAndClose } from './use-share-and-close';

interface FormulaExport {
  isExporting: boolean;
  exportPdf(includesSafetySummary: boolean): void;
  exportCsv(): void;
  copyText(): void;
}

export function useFormulaExport(
  composition: Composition,
  assessment: SafetyAssessment,
): FormulaExport {
  const services = useServices();
  const format = useFormatter();
  const shareAndClose = useShareAndClose();
  const showToast = useShowToast();
  const { unitsFirst } = useWorkspaceField('settings');
  const { isExporting, runExport } = useExportTask();
  const fileStem = `${composition.formula.name} - Trial ${composition.formula.trialNumber}`;

  async function sharePdf(includesSafetySummary: boolean): Promise<void> {
    const date = services.getCurrentTime();
    const options = { assessment, includesSafetySummary, unitsFirst, date, format };
    const sheet = createFormulaSheet(composition, options);
    const content = await renderSheetPdf(sheet, helveticaPdfWriter, services.printHtmlToPdf);
    await shareAndClose({ name: `${fileStem}.pdf`, mimeType: 'application/pdf', content });
  }

  async function shareCsv(): Promise<void> {
    const content = formatFormulaCsv(composition);
    await shareAndClose({ name: `${fileStem}.csv`, mimeType: 'text/csv', content });
  }

  async function writeClipboard(): Promise<void> {
    await services.clipboard.writeText(formatFormulaText(composition));
    showToast({ message: 'Formula copied' });
  }

  return {
    isExporting,
    exportPdf: (includesSafetySummary) => runExport(() => sharePdf(includesSafetySummary)),
    exportCsv: () => runExport(shareCsv),
    copyText: () => runExport(writeClipboard),
  };
}
