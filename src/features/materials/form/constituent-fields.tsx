import Leaf from 'lucide-react-native/icons/leaf';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFieldArray, useWatch } from 'react-hook-form';
import type { KnownSubstance } from '@/data/reference/known-substances';
import type { ReferenceOil } from '@/data/reference/reference-oils';
import { useOpenRequest } from '@/data/requests/use-request';
import { isMaterialChecked } from '@/shared/formulation/safety/material-links';
import { useServices } from '@/shared/services';
import { SPACING } from '@/shared/theme/tokens';
import { ListCard } from '@/shared/ui/card';
import { Dialog } from '@/shared/ui/dialog';
import { IconButton } from '@/shared/ui/icon-button';
import { Column, Row } from '@/shared/ui/layout';
import { ListRow } from '@/shared/ui/list-row';
import { Section } from '@/shared/ui/section';
import { Text } from '@/shared/ui/text';
import { useShowToast } from '@/shared/ui/toast-context';
import { FormDecimalRow } from '../fields/form-fields';
import { NotCheckedBanner } from '../not-checked-banner';
import { getConstituentValues, type MaterialForm } from './material-form-schema';

export function ConstituentFields({ form }: { form: MaterialForm }): ReactElement {
  const { control, getValues, setValue } = form;
  const { locale } = useServices();
  const openRequest = useOpenRequest();
  const showToast = useShowToast();
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'constituents' });
  const [isConfirmingFill, setIsConfirmingFill] = useState(false);
  const [filledOil, setFilledOil] = useState<ReferenceOil>();

  function addSubstance({ name, casNumber }: KnownSubstance): void {
    if (getValues('constituents').some((constituent) => constituent.casNumber === casNumber)) {
      return showToast({ message: `${name} is already listed` });
    }
    append({ name, casNumber, massPercent: '' }, { shouldFocus: false });
  }

  // The CAS number and the grade carry an oil's own limit, so they are filled with its constituents.
  function fillFromOil(oil: ReferenceOil): void {
    const options = { shouldDirty: true, shouldValidate: true };
    if (oil.casNumber !== '' || getValues('casNumber') === filledOil?.casNumber) {
      setValue('casNumber', oil.casNumber, options);
    }
    setValue('isFurocoumarinFree', oil.isFurocoumarinFree, options);
    setValue('isSingleChemical', false, options);
    replace(getConstituentValues(oil.constituents, locale));
    setFilledOil(oil);
  }

  function chooseOil(): void {
    setIsConfirmingFill(false);
    openRequest({ kind: 'referenceOil', onPick: fillFromOil });
  }

  function requestFill(): void {
    if (fields.length > 0 || getValues('casNumber') !== '') setIsConfirmingFill(true);
    else chooseOil();
  }

  return (
    <Section title="Constituents" detail={fields.length > 0 ? '% by weight' : undefined}>
      <ListCard>
        {fields.map(({ id, name, casNumber }, index) => (
          <Row key={id} gap="xs" style={styles.row}>
            <Column isFlexible style={styles.field}>
              <FormDecimalRow
                control={control}
                name={`constituents.${index}.massPercent`}
                label={name}
                hint={casNumber}
                unit="%"
                width={100}
              />
            </Column>
            <IconButton
              icon={X}
              label={`Remove ${name}`}
              variant="muted"
              onPress={() => remove(index)}
            />
          </Row>
        ))}
        <ListRow
          icon={Plus}
          title="Add a constituent"
          onPress={() => openRequest({ kind: 'substance', onPick: addSubstance })}
        />
        <ListRow icon={Leaf} title="Fill from a reference oil" onPress={requestFill} />
      </ListCard>
      {filledOil && (
        <Text variant="caption" color="textMuted">
          Typical figures for {filledOil.name}. They may leave out allergens, so check them against
          your supplier’s statement.
        </Text>
      )}
      {fields.length === 0 && <CheckStatus form={form} />}
      {isConfirmingFill && (
        <Dialog
          title="Replace the safety data?"
          message="The oil’s constituents and CAS number replace the ones entered here."
          actions={[{ label: 'Choose an oil', onPress: chooseOil }]}
          onClose={() => setIsConfirmingFill(false)}
        />
      )}
    </Section>
  );
}

function CheckStatus({ form: { control } }: { form: MaterialForm }): ReactElement | null {
  const [casNumber, isSingleChemical, isFurocoumarinFree] = useWatch({
    control,
    name: ['casNumber', 'isSingleChemical', 'isFurocoumarinFree'],
  });
  const identity = { casNumber, isSingleChemical, isFurocoumarinFree, constituents: [] };
  return isMaterialChecked(identity) ? null : <NotCheckedBanner />;
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.xs },
  // The remove button takes the place of the field's own right padding.
  field: { marginRight: -SPACING.lg },
});
