import type { ReactElement } from 'react';
import { addBreakOpportunities } from '@/shared/format/add-break-opportunities';
import type { Material } from '@/shared/formulation/records/material';
import type { TextVariant } from '@/shared/theme/typography';
import { FAMILY_EMBLEMS, IconTile } from '@/shared/ui/icon-tile';
import { Column, Row } from '@/shared/ui/layout';
import { Tag } from '@/shared/ui/tag';
import { Text } from '@/shared/ui/text';

const STATE_LABELS = { liquid: '', paste: 'Paste', solid: 'Solid' };

function getTitleVariant({ length }: string): TextVariant {
  if (length <= 16) return 'screenTitle';
  return length <= 40 ? 'heading' : 'cardTitle';
}

export function MaterialHeading({ material }: { material: Material }): ReactElement {
  const { name, family, defaultTier, physicalState, casNumber, odorDescriptors } = material;
  const facts = [family, defaultTier, STATE_LABELS[physicalState], casNumber && `CAS ${casNumber}`];
  return (
    <>
      <Row gap="md">
        <IconTile emblem={FAMILY_EMBLEMS[family]} size={64} />
        <Column isFlexible>
          <Text role="heading" variant={getTitleVariant(name)}>
            {addBreakOpportunities(name)}
          </Text>
          <Text variant="secondary" color="textMuted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      {odorDescriptors.length > 0 && (
        <Row gap="xs" isWrapping>
          {odorDescriptors.map((descriptor, index) => (
            <Tag key={index} label={descriptor} />
          ))}
        </Row>
      )}
    </>
  );
}
