import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { isValidCasNumber } from '@/shared/formulation/cas-number';
import { describeLimit } from '@/shared/formulation/safety/describe-safety';
import {
  findStandardLinks,
  type MaterialIdentity,
} from '@/shared/formulation/safety/material-links';
import { findLimitLinks } from '@/shared/formulation/safety/safety-limits';
import { Banner } from '@/shared/ui/banner';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';

/** The standards that a material's own CAS number falls under, apart from its constituents. */
export function OwnStandards({
  casNumber,
  isFurocoumarinFree,
}: Pick<MaterialIdentity, 'casNumber' | 'isFurocoumarinFree'>): ReactElement | null {
  const formatter = useFormatter();
  if (!isValidCasNumber(casNumber)) return null;

  const identity = { casNumber, isFurocoumarinFree, isSingleChemical: true, constituents: [] };
  const standards = findStandardLinks(identity, SAFETY_TABLES).map(({ entry }) => entry);
  const limits = findLimitLinks(identity, SAFETY_TABLES).map(({ entry }) => entry);
  if (standards.length === 0) {
    return (
      <Text variant="secondary" color="textMuted">
        No limit of its own in the safety tables.
      </Text>
    );
  }
  return (
    <>
      {standards.map(({ id, name, conditions }) => {
        const limit = limits.find((candidate) => candidate.id === id);
        const isProhibited = limit?.limitPercent === 0;
        const prefix = isProhibited ? '' : 'Limit in the finished perfume: ';
        const limitText = limit && `${prefix}${describeLimit(limit, formatter)}.`;
        return (
          <Banner
            key={id}
            icon={ShieldAlert}
            tone={isProhibited ? 'danger' : 'neutral'}
            title={name}
            message={[limitText, conditions].filter(Boolean).join(' ')}
          />
        );
      })}
    </>
  );
}
