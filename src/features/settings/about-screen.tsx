import { useState, type ReactElement } from 'react';
import { useServices } from '@/shared/services';
import { ListCard } from '@/shared/ui/card';
import { Dialog } from '@/shared/ui/dialog';
import { Flacon } from '@/shared/ui/flacon';
import { BackHeader } from '@/shared/ui/header';
import { Column } from '@/shared/ui/layout';
import { ListRow } from '@/shared/ui/list-row';
import { Screen } from '@/shared/ui/screen';
import { Section } from '@/shared/ui/section';
import { Text } from '@/shared/ui/text';
import licenseParagraphs from './open-font-license.json';

const DATA_SOURCES = [
  {
    title: 'The 36 materials',
    subtitle:
      'Specific gravities come from supplier and pharmacopoeia ranges. Volatility and impact rank published blotter lives and odour strengths, and are not calibrated on skin. Tiers, smells and pairings are model estimates.',
  },
  {
    title: 'Safety limits',
    subtitle:
      'IFRA Standards, 51st Amendment (June 2023), category 4. EU limits come from the European Commission’s CosIng (April 2026) and are not a complete list.',
  },
  {
    title: 'Constituents of naturals',
    subtitle:
      'IFRA’s annex on contributions from other sources, supplier declarations and literature. Some minor allergens are model estimates. Your supplier’s figures come first.',
  },
  {
    title: 'Allergen label',
    subtitle: 'Annex III of Regulation (EC) 1223/2009, as amended by (EU) 2023/1545.',
  },
];

export function AboutScreen(): ReactElement {
  const { appVersion } = useServices();
  const [isLicenseOpen, setIsLicenseOpen] = useState(false);
  return (
    <Screen header={<BackHeader title="About" />}>
      <Column align="center" gap="xs">
        <Flacon height={96} />
        <Text variant="screenTitle">Mouillette</Text>
        <Text variant="secondary" color="textMuted">
          Version {appVersion}
        </Text>
      </Column>
      <Section title="Data sources">
        <ListCard>
          {DATA_SOURCES.map((source) => (
            <ListRow key={source.title} {...source} />
          ))}
        </ListCard>
      </Section>
      <Section title="Font licences">
        <ListCard>
          <ListRow title="Fraunces" subtitle="© 2018 The Fraunces Project Authors" />
          <ListRow title="Inter" subtitle="© 2020 The Inter Project Authors" />
          <ListRow
            title="SIL Open Font License 1.1"
            subtitle="Covers both fonts"
            onPress={() => setIsLicenseOpen(true)}
          />
        </ListCard>
      </Section>
      {isLicenseOpen && (
        <Dialog
          title="Font licence"
          message={licenseParagraphs.join('\n\n')}
          closeLabel="Close"
          onClose={() => setIsLicenseOpen(false)}
        />
      )}
    </Screen>
  );
}
