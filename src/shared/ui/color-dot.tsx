import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tier } from '../formulation/vocabulary';
import { TIER_COLOR_NAMES, type ColorName } from '../theme/colors';
import { useColors } from '../theme/use-colors';

export function ColorDot({ color }: { color: ColorName }): ReactElement {
  const colors = useColors();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

/** Grey without a tier, as on accord and solvent rows. */
export function TierDot({ tier }: { tier: Tier | undefined }): ReactElement {
  return <ColorDot color={tier ? TIER_COLOR_NAMES[tier] : 'textMuted'} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
