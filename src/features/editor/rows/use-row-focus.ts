import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import type { InputHandle } from '@/shared/ui/input';
import type { ListEntry } from './list-entries';

export interface RowFocus {
  /** `null` unregisters the row's field. */
  registerField(itemId: string, field: InputHandle | null): void;
  /** Dismisses the keyboard after the last row. */
  focusNextRow(itemId: string): Promise<void>;
}

const NEXT_ROW_VIEW_POSITION = 0.3;

/** Moves the keyboard from row to row of a recycled list, in which only nearby fields exist. */
export function useRowFocus(): [RefObject<FlashListRef<ListEntry> | null>, RowFocus] {
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const [fieldsByItemId] = useState(() => new Map<string, InputHandle>());

  function registerField(itemId: string, field: InputHandle | null): void {
    if (field) fieldsByItemId.set(itemId, field);
    else fieldsByItemId.delete(itemId);
  }

  async function focusNextRow(itemId: string): Promise<void> {
    const entries = listRef.current?.props.data ?? [];
    const currentIndex = entries.findIndex(({ key }) => key === itemId);
    const nextIndex = entries.findIndex(
      ({ type }, index) => index > currentIndex && type === 'row',
    );
    const nextEntry = entries[nextIndex];
    if (!nextEntry) return Keyboard.dismiss();
    if (!fieldsByItemId.has(nextEntry.key)) {
      await listRef.current?.scrollToIndex({
        index: nextIndex,
        viewPosition: NEXT_ROW_VIEW_POSITION,
      });
    }
    fieldsByItemId.get(nextEntry.key)?.focus();
  }

  return [listRef, { registerField, focusNextRow }];
}
