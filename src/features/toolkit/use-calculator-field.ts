import { useState } from 'react';
import type { z } from 'zod';
import { parseNumberInput } from '@/shared/format/parse-number-input';
import { useServices } from '@/shared/services';
import { useFormatter } from '@/shared/use-formatter';

interface CalculatorField {
  /** `undefined` while the text is invalid, so that no stale result is shown. */
  value: number | undefined;
  setValue(value: number): void;
  rowProps: { value: string; error: string | undefined; onChangeText(text: string): void };
}

/** A number that is calculated with and never stored. */
export function useCalculatorField(
  initialValue: number,
  schema: z.ZodType<number>,
): CalculatorField {
  const { locale } = useServices();
  const { formatEditable } = useFormatter();
  const [text, setText] = useState(formatEditable(initialValue));
  const result = parseNumberInput(text, locale, schema);
  return {
    value: result.isValid ? result.value : undefined,
    setValue: (value) => setText(formatEditable(value)),
    rowProps: {
      value: text,
      error: result.isValid ? undefined : result.message,
      onChangeText: setText,
    },
  };
}
