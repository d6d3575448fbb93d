import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Column, Row } from './layout';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  leading?: ReactNode;
  /** A second label, aligned right. */
  detail?: string;
}

export function SectionHeader({ title, leading, detail }: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      {leading}
      <Text role="heading" variant="sectionLabel" color="textMuted" isFlexible>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="sectionLabel" color="textMuted">
          {detail}
        </Text>
      )}
    </Row>
  );
}

export function Section({
  children,
  ...header
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeader {...header} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
