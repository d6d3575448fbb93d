import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TabHeader } from '@/shared/ui/header';
import { Column } from '@/shared/ui/layout';
import { Screen } from '@/shared/ui/screen';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { FlaconYieldCalculator } from './flacon-yield-calculator';
import { MassToDropsCalculator } from './mass-to-drops-calculator';
import { StockDilutionCalculator } from './stock-dilution-calculator';

const CALCULATORS = [
  { value: 'dilution', label: 'Stock dilution', Calculator: StockDilutionCalculator },
  { value: 'drops', label: 'Mass to drops', Calculator: MassToDropsCalculator },
  { value: 'yield', label: 'Flacon yield', Calculator: FlaconYieldCalculator },
];

export function ToolkitScreen(): ReactElement {
  const [selectedValue, setSelectedValue] = useState('dilution');
  return (
    <Screen isTab header={<TabHeader title="Toolkit" />}>
      <SegmentedControl
        label="Calculator"
        options={CALCULATORS}
        value={selectedValue}
        onChange={setSelectedValue}
      />
      {/* Hidden calculators stay mounted, so that they keep what was typed. */}
      {CALCULATORS.map(({ value, Calculator }) => (
        <Column key={value} gap="md" style={value !== selectedValue && styles.hidden}>
          <Calculator />
        </Column>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
