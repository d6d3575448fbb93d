import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Muted text, aligned right. */
  value?: string;
  color?: ColorName;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  color,
  icon,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <Column isFlexible>
        <Text variant={subtitle ? 'bodyMedium' : 'body'} color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value !== undefined && (
        <Text color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron ? <Icon icon={ChevronRight} color="textMuted" size={16} /> : trailing}
    </>
  );
  if (!onPress) return <View style={listRowStyles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={listRowStyles.row}>
      {content}
    </Touchable>
  );
}

/** The metrics of a card's row, for rows with their own content. */
export const listRowStyles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});

const styles = StyleSheet.create({ value: { maxWidth: '55%' } });
