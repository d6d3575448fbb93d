import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONE_COLOR_NAMES, type Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  leading?: ReactNode;
}

export function Tag({ label, tone = 'neutral', icon, leading }: TagProps): ReactElement {
  const colors = useColors();
  const { text, surface } = TONE_COLOR_NAMES[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[surface] }]}>
      {icon && <Icon icon={icon} color={text} size={13} />}
      {leading}
      <Text variant="captionStrong" color={text} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
  },
  label: { flexShrink: 1 },
});
