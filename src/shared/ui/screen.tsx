import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { ToastHost } from './toast-host';

interface ScreenProps {
  /** A `TabHeader` or `BackHeader`, and anything else that stays in place. */
  header: ReactNode;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** The tab bar covers the bottom inset. */
  isTab?: boolean;
  /** False when `children` is a `VirtualList`, which scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

const FooterHeightContext = createContext(0);

/** Owns the safe-area insets, the keyboard and the toast of a full-screen route. */
export function Screen({
  header,
  footer,
  isTab,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const footerColors = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {header}
      <FooterHeightContext value={footer ? footerHeight : 0}>
        {isScrollable ? (
          <ScreenScrollView contentContainerStyle={styles.content}>{children}</ScreenScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </FooterHeightContext>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <ToastHost />
        {footer ? (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, footerColors]}
          >
            {footer}
          </View>
        ) : null}
        <View style={[{ height: bottomInset }, footer ? footerColors : null]} />
      </KeyboardStickyView>
    </View>
  );
}

/** Keeps the focused field clear of the keyboard and of the footer above it. */
export function ScreenScrollView(
  props: ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> },
): ReactElement {
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
});
