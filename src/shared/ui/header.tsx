import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { FormulaCaption, type CaptionedFormula } from './formula-caption';
import { goBack } from './go-back';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';

interface HeaderProps {
  title?: string;
  /** Icon buttons, aligned right. */
  actions?: ReactNode;
}

export function TabHeader({ title, actions }: HeaderProps): ReactElement {
  return (
    <Row style={styles.tabHeader}>
      <Text role="heading" variant="screenTitle" numberOfLines={1} adjustsFontSizeToFit isFlexible>
        {title}
      </Text>
      {actions}
    </Row>
  );
}

interface BackHeaderProps extends HeaderProps {
  /** The formula that the screen is about, named below the title. */
  formula?: CaptionedFormula;
}

export function BackHeader({ title, formula, actions }: BackHeaderProps): ReactElement {
  return (
    <Row gap="xs" style={styles.backHeader}>
      <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
      <Column isFlexible align="center">
        {title !== undefined && (
          <Text role="heading" variant="figure" numberOfLines={1}>
            {title}
          </Text>
        )}
        {formula && <FormulaCaption formula={formula} />}
      </Column>
      <Row gap="xs" justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  backHeader: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  actions: { minWidth: MIN_TOUCH_SIZE },
});
