import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { clearMaceration } from '@/data/actions/clear-maceration';
import { saveMaceration } from '@/data/actions/save-maceration';
import { useRunAction } from '@/data/workspace/use-run-action';
import { formatTrialCaption } from '@/shared/format/format-formula-names';
import { parseNumberInput } from '@/shared/format/parse-number-input';
import type { Formula } from '@/shared/formulation/records/formula';
import { macerationSchema, type Maceration } from '@/shared/formulation/records/maceration';
import { useServices } from '@/shared/services';
import { Button } from '@/shared/ui/button';
import { ListCard } from '@/shared/ui/card';
import { Chip } from '@/shared/ui/chip';
import { DecimalRow } from '@/shared/ui/decimal-row';
import { goBack } from '@/shared/ui/go-back';
import { Row } from '@/shared/ui/layout';
import { listRowStyles } from '@/shared/ui/list-row';
import { NotFoundSheet } from '@/shared/ui/not-found-sheet';
import { Sheet } from '@/shared/ui/sheet';
import { Text } from '@/shared/ui/text';
import { useShowToast } from '@/shared/ui/toast-context';
import { useFormatter } from '@/shared/use-formatter';
import { useToday } from '@/shared/use-today';
import { useTrialRecords } from './use-trial-records';

const DEFAULT_TARGET_DAYS = 21;
const PRESET_TARGET_DAYS = [14, 21, 28, 42];
const LENGTH_FIELD_WIDTH = 92;

export function MacerationSheet({ formulaId }: { formulaId: string }): ReactElement {
  const records = useTrialRecords(formulaId);
  if (!records) return <NotFoundSheet subject="Formula" />;
  return <MacerationForm formula={records.formula} maceration={records.maceration} />;
}

interface MacerationFormProps {
  formula: Formula;
  maceration: Maceration | undefined;
}

function MacerationForm({ formula, maceration }: MacerationFormProps): ReactElement {
  const { DatePicker, locale } = useServices();
  const { formatCount, formatDate } = useFormatter();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const today = useToday();
  const stored = maceration && { ...maceration, startDate: parseISO(maceration.startDate) };
  const [startDate, setStartDate] = useState(stored?.startDate ?? today);
  const [targetText, setTargetText] = useState(String(stored?.targetDays ?? DEFAULT_TARGET_DAYS));
  const target = parseNumberInput(targetText, locale, macerationSchema.shape.targetDays);

  function handleSave(): void {
    if (!target.isValid) return;
    const schedule = { startDate, targetDays: target.value };
    if (runAction(saveMaceration, formula.id, schedule).isSaved) goBack();
  }

  function handleClear(): void {
    if (!stored || !runAction(clearMaceration, formula.id).isSaved) return;
    showToast({
      message: 'Maceration cleared',
      action: { label: 'Undo', onPress: () => runAction(saveMaceration, formula.id, stored) },
    });
    goBack();
  }

  return (
    <Sheet
      title="Maceration"
      subtitle={formatTrialCaption(formula)}
      footer={
        <Row>
          {stored && <Button label="Clear" variant="danger" isFlexible onPress={handleClear} />}
          <Button
            label={stored ? 'Save' : 'Start maceration'}
            isDisabled={!target.isValid}
            isFlexible
            onPress={handleSave}
          />
        </Row>
      }
    >
      <ListCard>
        <Row justify="space-between" isWrapping style={listRowStyles.row}>
          <Text>Start date</Text>
          <DatePicker label="Start date" value={startDate} onChange={setStartDate} />
        </Row>
        <DecimalRow
          label="Length"
          hint={
            target.isValid ? `Ready on ${formatDate(addDays(startDate, target.value))}` : undefined
          }
          unit={target.isValid && target.value === 1 ? 'day' : 'days'}
          width={LENGTH_FIELD_WIDTH}
          keyboardType="number-pad"
          value={targetText}
          error={target.isValid ? undefined : target.message}
          onChangeText={setTargetText}
        />
      </ListCard>
      <Row gap="xs" isWrapping>
        {PRESET_TARGET_DAYS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={formatCount(dayCount, 'day')}
            isSelected={target.isValid && target.value === dayCount}
            isFlexible
            onPress={() => setTargetText(String(dayCount))}
          />
        ))}
      </Row>
    </Sheet>
  );
}
