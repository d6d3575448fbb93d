import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { addBreakOpportunities } from '@/shared/format/add-break-opportunities';
import type { Material } from '@/shared/formulation/records/material';
import type { Tier } from '@/shared/formulation/vocabulary';
import { TierDot } from '@/shared/ui/color-dot';
import { Icon } from '@/shared/ui/icon';
import { FAMILY_EMBLEMS, IconTile, type Emblem } from '@/shared/ui/icon-tile';
import { Column, Row } from '@/shared/ui/layout';
import { listRowStyles } from '@/shared/ui/list-row';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';

export interface RowState {
  /** Set on a row of a multiple choice. */
  isSelected?: boolean;
  isInFormula?: boolean;
  onPress(): void;
}

interface CatalogRowProps extends RowState {
  emblem: Emblem;
  title: string;
  subtitle: string;
  tier?: Tier;
}

/** A material, formula or solvent in a list. */
export function CatalogRow({
  emblem,
  title,
  subtitle,
  tier,
  isSelected,
  isInFormula,
  onPress,
}: CatalogRowProps): ReactElement {
  const isCheckbox = isSelected !== undefined;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      keepsKeyboard={isCheckbox}
      onPress={onPress}
      style={listRowStyles.row}
    >
      <IconTile emblem={emblem} />
      <Column isFlexible>
        <Text variant="bodyMedium">{addBreakOpportunities(title)}</Text>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {isInFormula && (
            <Text variant="secondaryStrong" color="accent">
              {'In formula · '}
            </Text>
          )}
          {subtitle}
        </Text>
      </Column>
      {tier && (
        <Row gap="xs">
          <TierDot tier={tier} />
          <Text variant="caption" color="textMuted">
            {tier}
          </Text>
        </Row>
      )}
      {isCheckbox && (
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accent' : 'textMuted'}
          size={22}
        />
      )}
    </Touchable>
  );
}

export function MaterialRow({
  material,
  ...rowState
}: RowState & { material: Material }): ReactElement {
  return (
    <CatalogRow
      emblem={FAMILY_EMBLEMS[material.family]}
      title={material.name}
      subtitle={material.odorDescriptors.join(', ') || describeFamily(material)}
      tier={material.defaultTier}
      {...rowState}
    />
  );
}

function describeFamily({ family }: Material): string {
  return family === 'Other' ? 'Your own material' : family;
}
