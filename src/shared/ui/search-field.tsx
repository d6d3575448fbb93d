import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { FieldFrame } from './field-frame';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame isFocused={isFocused} style={styles.frame}>
      <Icon icon={Search} color="textMuted" size={18} />
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="muted"
          keepsKeyboard
          onPress={() => onChange('')}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: 0,
    borderRadius: RADIUS.control,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
