import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactElement } from 'react';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { useComposition } from '@/data/workspace/use-query';
import { describeBatchSize } from '@/shared/format/describe-batch';
import { formatTrialCaption } from '@/shared/format/format-formula-names';
import { hasAromatics, type Composition } from '@/shared/formulation/composition';
import { assessSafety } from '@/shared/formulation/safety/assess-safety';
import { describeVerdict } from '@/shared/formulation/safety/describe-safety';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { ListCard } from '@/shared/ui/card';
import { goBack } from '@/shared/ui/go-back';
import { ListRow } from '@/shared/ui/list-row';
import { NotFoundSheet } from '@/shared/ui/not-found-sheet';
import { Section } from '@/shared/ui/section';
import { Sheet } from '@/shared/ui/sheet';
import { SwitchRow } from '@/shared/ui/switch-row';
import { useFormatter } from '@/shared/use-formatter';
import { useFormulaExport } from './use-formula-export';

interface ExportSheetProps {
  formulaId: string;
  isSafetyPreselected: boolean;
}

export function ExportSheet({ formulaId, isSafetyPreselected }: ExportSheetProps): ReactElement {
  const composition = useComposition(formulaId);
  if (!composition) return <NotFoundSheet subject="Formula" />;
  if (!hasAromatics(composition)) {
    return (
      <Sheet
        title="Add at least one material"
        subtitle="An export needs a material with an amount above zero."
        footer={<Button label="Back to the formula" onPress={goBack} />}
      />
    );
  }
  return <ExportChoices composition={composition} isSafetyPreselected={isSafetyPreselected} />;
}

function ExportChoices({
  composition,
  isSafetyPreselected,
}: {
  composition: Composition;
  isSafetyPreselected: boolean;
}): ReactElement {
  const format = useFormatter();
  const { formula } = composition;
  const assessment = assessSafety(composition, SAFETY_TABLES);
  const [includesSafetySummary, setIncludesSafetySummary] = useState(isSafetyPreselected);
  const { isExporting, exportPdf, exportCsv, copyText } = useFormulaExport(composition, assessment);
  return (
    <Sheet
      title="Export"
      subtitle={formatTrialCaption(formula)}
      footer={
        <Button
          label="Export PDF"
          icon={Share}
          isDisabled={isExporting}
          onPress={() => exportPdf(includesSafetySummary)}
        />
      }
    >
      <Section title="Parts only">
        <ListCard>
          <ListRow
            icon={Table}
            title="Export CSV"
            subtitle="For a spreadsheet"
            trailing={null}
            onPress={exportCsv}
          />
          <ListRow
            icon={Copy}
            title="Copy as text"
            subtitle="For a message"
            trailing={null}
            onPress={copyText}
          />
        </ListCard>
      </Section>
      <Section title="PDF sheet to weigh from">
        <ListCard>
          <ListRow title="Batch" value={describeBatchSize(formula, format)} />
          <SwitchRow
            title="Safety summary"
            subtitle="Limits and allergen label"
            isOn={includesSafetySummary}
            onChange={setIncludesSafetySummary}
          />
        </ListCard>
      </Section>
      {assessment.verdict === 'over' && (
        <Banner
          tone="danger"
          icon={ShieldAlert}
          title={describeVerdict(assessment, format)}
          message="The PDF says so on every page."
        />
      )}
    </Sheet>
  );
}
