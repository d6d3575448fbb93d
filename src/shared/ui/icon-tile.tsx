import type { LucideIcon } from 'lucide-react-native';
import Blend from 'lucide-react-native/icons/blend';
import Citrus from 'lucide-react-native/icons/citrus';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Gem from 'lucide-react-native/icons/gem';
import Hexagon from 'lucide-react-native/icons/hexagon';
import Sprout from 'lucide-react-native/icons/sprout';
import TestTube from 'lucide-react-native/icons/test-tube';
import TreePine from 'lucide-react-native/icons/tree-pine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Family } from '../formulation/vocabulary';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/use-colors';
import { Icon } from './icon';

export interface Emblem {
  icon: LucideIcon;
  color: ColorName;
}

export const FAMILY_EMBLEMS: Record<Family, Emblem> = {
  Citrus: { icon: Citrus, color: 'familyCitrus' },
  Floral: { icon: Flower2, color: 'familyFloral' },
  Woody: { icon: TreePine, color: 'familyWoody' },
  'Resin & Balsam': { icon: Droplet, color: 'familyResin' },
  'Herbal & Green': { icon: Sprout, color: 'familyHerbal' },
  Spice: { icon: Flame, color: 'familySpice' },
  'Amber & Musk': { icon: Gem, color: 'familyAmber' },
  Other: { icon: Hexagon, color: 'textMuted' },
};
export const ACCORD_EMBLEM: Emblem = { icon: Blend, color: 'accent' };
export const SOLVENT_EMBLEM: Emblem = { icon: TestTube, color: 'textMuted' };

const TINT_ALPHA_HEX = '24';

export function IconTile({ emblem, size = 40 }: { emblem: Emblem; size?: number }): ReactElement {
  const colors = useColors();
  const backgroundColor = `${colors[emblem.color]}${TINT_ALPHA_HEX}`;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon {...emblem} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
