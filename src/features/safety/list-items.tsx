import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SafetyAssessment } from '@/shared/formulation/safety/assess-safety';
import type { Standard } from '@/shared/formulation/safety/safety-tables';
import { SPACING } from '@/shared/theme/tokens';
import { CardSegment } from '@/shared/ui/card';
import { ListRow } from '@/shared/ui/list-row';
import { SectionHeader } from '@/shared/ui/section';
import { AllergenLabelCard } from './allergen-label-card';
import { LimitRow } from './limit-row';
import { AllergenRow, NaturalRow, NoteRow, UncheckedRow } from './safety-rows';

/** One cell of the screen's virtualized list. Cells of one `type` are recycled for one another. */
interface ListItem {
  key: string;
  type: string;
  element: ReactElement;
}

export function createLimitItems(assessment: SafetyAssessment): ListItem[] {
  const { verdict, concentratePercent, lines, notes, uncheckedMaterials } = assessment;
  const lineItems = createSectionItems(
    concentratePercent === 100 ? 'In the undiluted concentrate' : 'In the finished perfume',
    lines.length > 0
      ? lines.map((line) => <LimitRow key={line.id} line={line} />)
      : [<ListRow key="none" title="No restricted substance found" color="textMuted" />],
  );
  const uncheckedItems = createSectionItems(
    'Not checked',
    uncheckedMaterials.map((material) => <UncheckedRow key={material.id} material={material} />),
  );
  const createNoteItems = (title: string, type: Standard['restrictionType']): ListItem[] =>
    createSectionItems(
      title,
      notes
        .filter((note) => note.restrictionType === type)
        .map((note) => <NoteRow key={note.id} note={note} />),
    );
  // Whatever decides the verdict comes before the rest.
  return [
    ...createNoteItems('Some grades are prohibited', 'gradeDependent'),
    ...(verdict === 'incomplete'
      ? [...uncheckedItems, ...lineItems]
      : [...lineItems, ...uncheckedItems]),
    ...createNoteItems('Specifications', 'specification'),
  ];
}

export function createLabelItems(assessment: SafetyAssessment): ListItem[] {
  const { allergens, materialsToConfirm, uncheckedMaterials } = assessment;
  const naturals = materialsToConfirm.filter((material) => !uncheckedMaterials.includes(material));
  return [
    createHeadingItem('Draft label'),
    { key: 'label', type: 'label', element: <AllergenLabelCard assessment={assessment} /> },
    ...createSectionItems('Confirm with supplier statements', [
      ...uncheckedMaterials.map((material) => (
        <UncheckedRow key={material.id} material={material} />
      )),
      ...naturals.map((material) => <NaturalRow key={material.id} material={material} />),
    ]),
    ...createSectionItems(
      'Allergen levels',
      allergens.map((allergen) => <AllergenRow key={allergen.id} allergen={allergen} />),
    ),
  ];
}

/** A heading and a card of `rows`, or nothing when there are none. */
function createSectionItems(title: string, rows: ReactElement[]): ListItem[] {
  if (rows.length === 0) return [];
  const rowItems = rows.map((row, index) => ({
    key: `${title}/${row.key}`,
    type: title,
    element: (
      <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
        {row}
      </CardSegment>
    ),
  }));
  return [createHeadingItem(title), ...rowItems];
}

function createHeadingItem(title: string): ListItem {
  const heading = (
    <View style={styles.heading}>
      <SectionHeader title={title} />
    </View>
  );
  return { key: title, type: 'heading', element: heading };
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
