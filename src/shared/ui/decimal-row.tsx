import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { DecimalInput, type DecimalInputProps } from './decimal-input';
import { estimateLongestWordWidth } from './estimate-word-width';
import { FieldError } from './field-frame';
import { Column, Row } from './layout';
import { Text } from './text';

interface DecimalRowProps extends DecimalInputProps {
  hint?: string;
  error?: string;
}

/** A card's row with a label, a decimal field and that field's error. */
export function DecimalRow({ hint, error, ...props }: DecimalRowProps): ReactElement {
  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="md" justify="flex-end" isWrapping>
        <Column isFlexible style={{ minWidth: estimateLongestWordWidth(props.label) }}>
          <Text>{props.label}</Text>
          {hint !== undefined && (
            <Text variant="caption" color="textMuted">
              {hint}
            </Text>
          )}
        </Column>
        <DecimalInput {...props} isInvalid={error !== undefined} />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
