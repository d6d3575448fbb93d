import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

function Surface({ style, ...props }: ViewProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[{ backgroundColor: colors.surface, borderColor: colors.border }, style]}
      {...props}
    />
  );
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <Surface style={[styles.card, styles.padded, style]} {...props} />;
}

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** A card of edge-to-edge rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Surface style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Surface>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list; consecutive segments look like one `ListCard`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <Surface style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1 },
  // The padding stands in for the first segment's top border, so that recycled segments are as tall.
  segment: {
    overflow: 'hidden',
    paddingTop: 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
  firstSegment: {
    paddingTop: 0,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSegment: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
