import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  BLOTTER_NOTE_MAX_LENGTH,
  blotterNoteSchema,
} from '@/shared/formulation/records/evaluation';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/tokens';
import { Input } from '@/shared/ui/input';
import { Column, Row } from '@/shared/ui/layout';
import { Tag } from '@/shared/ui/tag';
import { Text } from '@/shared/ui/text';
import { useTextField } from '@/shared/ui/use-autosave-field';

const TIME_COLUMN_WIDTH = 60;

interface BlotterNoteRowProps {
  timeLabel: string;
  note: string;
  onSave(note: string): void;
}

export function BlotterNoteRow({ timeLabel, note, onSave }: BlotterNoteRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { inputProps } = useTextField({ value: note, schema: blotterNoteSchema, onSave });
  const characterCount = inputProps.value.length;
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <Column gap="xs" align="center" style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>
        <Tag label={timeLabel} />
        <Text
          variant="caption"
          color={characterCount < BLOTTER_NOTE_MAX_LENGTH ? 'textMuted' : 'warning'}
          isTabular
        >
          {characterCount}/{BLOTTER_NOTE_MAX_LENGTH}
        </Text>
      </Column>
      <Input
        label={`Blotter at ${timeLabel}`}
        placeholder="What do you smell?"
        multiline
        scrollEnabled={false}
        maxLength={BLOTTER_NOTE_MAX_LENGTH}
        style={styles.input}
        {...inputProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingTop: 1 },
});
