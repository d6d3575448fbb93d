import type { z } from 'zod';
import type { Locale } from './locale';
import { validateInput, type InputResult } from './validate-input';

/** Reads a number field's text, with a point or a comma as the decimal separator. */
export function parseNumberInput(
  text: string,
  locale: Locale,
  schema: z.ZodType<number>,
): InputResult<number> {
  const trimmedText = text.trim();
  if (/^[-−]/.test(trimmedText)) return { isValid: false, message: "It can't be negative" };

  const [, integer = '', separator, fraction = ''] = /^(\d*)([.,])?(\d*)$/.exec(trimmedText) ?? [];
  if (integer === '' && fraction === '') return { isValid: false, message: 'Enter a number' };

  if (separator === locale.groupingSeparator && fraction.length === 3 && Number(integer) > 0) {
    const decimalSpelling = `${integer}${locale.decimalSeparator}${fraction}`;
    const message = `That could be read two ways. Type ${integer}${fraction} or ${decimalSpelling}`;
    return { isValid: false, message };
  }

  return validateInput(schema, Number(`${integer}.${fraction}`));
}
