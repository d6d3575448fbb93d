import { router } from 'expo-router';
import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/tokens';
import { estimateLongestWordWidth } from '@/shared/ui/estimate-word-width';
import { Tag } from '@/shared/ui/tag';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';
import { useFormatter } from '@/shared/use-formatter';

/** Each keystroke changes every row's share. A context renders that text again, and not its row. */
export const SharesTextContext = createContext('');

/** In points at the default text size. With less room, the parts field wraps below the label. */
const MIN_WIDTH = 80;

interface RowLabelProps {
  formulaId: string;
  itemId: string;
  name: string;
  dilutionPercent: number;
}

export function RowLabel({
  formulaId,
  itemId,
  name,
  dilutionPercent,
}: RowLabelProps): ReactElement {
  const { formatNumber } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const minWidth = Math.max(MIN_WIDTH * fontScale, estimateLongestWordWidth(name));
  return (
    <Touchable
      accessibilityHint="Opens the row's options"
      onPress={() => router.push({ pathname: '/sheets/row', params: { formulaId, itemId } })}
      style={[styles.label, { minWidth }]}
    >
      <View style={styles.title}>
        <Text variant="bodyMedium" style={styles.name}>
          {name}
        </Text>
        {dilutionPercent < 100 && <Tag label={`${formatNumber(dilutionPercent)}%`} />}
      </View>
      <SharesText />
    </Touchable>
  );
}

function SharesText(): ReactElement {
  return (
    <Text variant="secondary" color="textMuted" isTabular>
      {useContext(SharesTextContext)}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: 2,
    paddingRight: SPACING.sm,
  },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { maxWidth: '100%' },
});
