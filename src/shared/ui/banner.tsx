import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONE_COLOR_NAMES, type Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { TextButton } from './button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface BannerProps {
  tone?: Tone;
  icon?: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  /** Further content below the text, such as a row of `raised` buttons. */
  children?: ReactNode;
}

export function Banner({
  tone = 'neutral',
  icon,
  title,
  message,
  action,
  children,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { text, surface } = TONE_COLOR_NAMES[tone];
  const titleColor = tone === 'neutral' ? 'text' : text;
  return (
    <Column gap="md" style={[styles.banner, { backgroundColor: colors[surface] }]}>
      <Row gap="md">
        {icon && <Icon icon={icon} color={text} />}
        <Column isFlexible>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="secondary" color={text}>
              {message}
            </Text>
          )}
        </Column>
        {action && <TextButton {...action} color={titleColor} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADIUS.card },
});
