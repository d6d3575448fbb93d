import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import type { Constituent, Material } from '@/shared/formulation/records/material';
import { describeLimit, SCREENING_NOTICE } from '@/shared/formulation/safety/describe-safety';
import { isMaterialChecked } from '@/shared/formulation/safety/material-links';
import { getStandardLimit } from '@/shared/formulation/safety/safety-limits';
import { getMaterialHref } from '@/shared/routes';
import { ListCard } from '@/shared/ui/card';
import { ListRow } from '@/shared/ui/list-row';
import { Section } from '@/shared/ui/section';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';
import { NotCheckedBanner } from '../not-checked-banner';
import { OwnStandards } from '../own-standards';

export function SafetySection({ material }: { material: Material }): ReactElement {
  const constituents = [...material.constituents].sort(
    (left, right) => right.massPercent - left.massPercent,
  );
  return (
    <Section title="Safety">
      {!isMaterialChecked(material) && (
        <NotCheckedBanner onFix={() => router.push(getMaterialHref(material.id, 'edit'))} />
      )}
      <OwnStandards
        casNumber={material.casNumber}
        isFurocoumarinFree={material.isFurocoumarinFree}
      />
      {constituents.length > 0 && (
        <Section title="Constituents" detail="% by weight">
          <ListCard>
            {constituents.map((constituent, index) => (
              <ConstituentRow key={index} constituent={constituent} />
            ))}
          </ListCard>
        </Section>
      )}
      <Text variant="caption" color="textMuted">
        {SCREENING_NOTICE}
      </Text>
    </Section>
  );
}

function ConstituentRow({ constituent }: { constituent: Constituent }): ReactElement {
  const formatter = useFormatter();
  const { name, casNumber, massPercent } = constituent;
  const facts = SAFETY_TABLES.findStandards(casNumber)
    .flatMap((standard) => getStandardLimit(standard) ?? [])
    .map((limit) => `${limit.limitPercent > 0 ? 'Limit ' : ''}${describeLimit(limit, formatter)}`);
  if (SAFETY_TABLES.findAllergens(casNumber).length > 0) facts.push('EU allergen');
  return (
    <ListRow
      title={name}
      subtitle={facts.join(' · ')}
      value={`${formatter.formatAmount(massPercent)}%`}
    />
  );
}
