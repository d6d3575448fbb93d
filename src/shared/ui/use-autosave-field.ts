import { useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod';
import { parseNumberInput } from '../format/parse-number-input';
import { validateInput, type InputResult } from '../format/validate-input';
import { useServices } from '../services';
import { useFormatter } from '../use-formatter';

interface AutosaveField {
  error: string | undefined;
  inputProps: {
    value: string;
    onFocus(): void;
    onChangeText(text: string): void;
    onBlur(): void;
  };
}

interface FieldOptions<Value> {
  value: Value;
  schema: z.ZodType<Value>;
  /** `mergeKey` is the same for every keystroke between one focus and its blur. */
  onSave(value: Value, mergeKey: string): void;
}

interface TextConversion<Value> {
  displayText: string;
  editableText: string;
  parseText(text: string): InputResult<Value>;
}

interface Draft<Value> {
  text: string;
  valueAtFocus: Value;
  lastSavedValue: Value;
  mergeKey: string;
  error?: string;
}

/**
 * Keeps the text as typed while the field is focused, and saves each valid value at once. Leaving
 * invalid text restores the value held at focus. In a recycled list, key the caller by its row's id.
 */
function useAutosaveField<Value>(
  { value, onSave }: FieldOptions<Value>,
  { displayText, editableText, parseText }: TextConversion<Value>,
): AutosaveField {
  const { createId } = useServices();
  const [draft, setDraft] = useState<Draft<Value>>();

  function createDraft(): Draft<Value> {
    return { text: editableText, valueAtFocus: value, lastSavedValue: value, mergeKey: createId() };
  }

  function handleChangeText(text: string): void {
    const current = draft ?? createDraft();
    const result = parseText(text);
    if (!result.isValid) return setDraft({ ...current, text, error: result.message });
    setDraft({ ...current, text, error: undefined, lastSavedValue: result.value });
    onSave(result.value, current.mergeKey);
  }

  function revertInvalidDraft(): void {
    // A value that something else has changed since the last keystroke is left as it is.
    if (draft?.error && value === draft.lastSavedValue && value !== draft.valueAtFocus) {
      onSave(draft.valueAtFocus, draft.mergeKey);
    }
  }

  const handleUnmount = useEffectEvent(revertInvalidDraft);
  useEffect(() => () => handleUnmount(), []);

  return {
    error: draft?.error,
    inputProps: {
      value: draft?.text ?? displayText,
      onFocus: () => setDraft(createDraft()),
      onChangeText: handleChangeText,
      onBlur: () => {
        revertInvalidDraft();
        setDraft(undefined);
      },
    },
  };
}

/** `displayText` is shown while the field is not focused; by default, the full value. */
export function useNumberField(
  options: FieldOptions<number> & { displayText?: string },
): AutosaveField {
  const { locale } = useServices();
  const editableText = useFormatter().formatEditable(options.value);
  return useAutosaveField(options, {
    displayText: options.displayText ?? editableText,
    editableText,
    parseText: (text) => parseNumberInput(text, locale, options.schema),
  });
}

export function useTextField(options: FieldOptions<string>): AutosaveField {
  return useAutosaveField(options, {
    displayText: options.value,
    editableText: options.value,
    parseText: (text) => validateInput(options.schema, text),
  });
}
