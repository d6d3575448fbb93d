import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BLOTTER_TIMES, RADAR_AXES } from '@/shared/formulation/records/evaluation';
import { SPACING } from '@/shared/theme/tokens';
import { Card, Divider, ListCard } from '@/shared/ui/card';
import { describeRadar, RadarChart } from '@/shared/ui/charts/radar-chart';
import { SeriesSwatch } from '@/shared/ui/charts/series-swatch';
import { Column, Row } from '@/shared/ui/layout';
import { Section } from '@/shared/ui/section';
import { Tag } from '@/shared/ui/tag';
import { Text } from '@/shared/ui/text';
import { ChangeLine } from './change-line';
import type { Comparison } from './load-comparison';
import { SIDE_STYLES, SIDES, type Side } from './trial-pair';

interface ComparisonProps {
  comparison: Comparison;
}

/** The ratings and blotter notes that either trial has. */
export function ComparedEvaluations({ comparison }: ComparisonProps): ReactElement {
  return (
    <Column gap="md" style={styles.root}>
      <ComparedRatings comparison={comparison} />
      <ComparedNotes comparison={comparison} />
    </Column>
  );
}

function ComparedRatings({ comparison }: ComparisonProps): ReactElement | null {
  const series = SIDES.flatMap((side) => {
    const radar = comparison[side].evaluation?.radar;
    return radar ? [{ ...SIDE_STYLES[side], id: side, radar }] : [];
  });
  if (series.length === 0) return null;

  const summaries = series.map(
    ({ id, radar }) => `${comparison[id].label}: ${describeRadar(radar)}`,
  );
  const radarA = comparison.A.evaluation?.radar;
  const radarB = comparison.B.evaluation?.radar;
  return (
    <Section title="Ratings">
      <Card>
        <RadarChart series={series} summary={`Ratings. ${summaries.join('. ')}.`} />
        <Row gap="lg" justify="center" isWrapping>
          {SIDES.map((side) => (
            <SideLegend
              key={side}
              side={side}
              text={`${comparison[side].label}${comparison[side].evaluation?.radar ? '' : ' · not rated'}`}
            />
          ))}
        </Row>
        {radarA && radarB && (
          <>
            <Divider />
            {RADAR_AXES.map(({ key, label }) => (
              <ChangeLine
                key={key}
                label={label}
                valueA={`${radarA[key]}`}
                valueB={`${radarB[key]}`}
              />
            ))}
          </>
        )}
      </Card>
    </Section>
  );
}

function SideLegend({ side, text }: { side: Side; text: string }): ReactElement {
  return (
    <Row>
      <SeriesSwatch series={SIDE_STYLES[side]} />
      <Text variant="captionMedium" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

function ComparedNotes({ comparison }: ComparisonProps): ReactElement | null {
  const timesWithNotes = BLOTTER_TIMES.map(({ key, label }) => ({
    label,
    notes: SIDES.map((side) => ({
      side,
      text: comparison[side].evaluation?.[key].trim() ?? '',
    })).filter(({ text }) => text !== ''),
  })).filter(({ notes }) => notes.length > 0);
  if (timesWithNotes.length === 0) return null;

  return (
    <Section title="Blotter">
      <ListCard>
        {timesWithNotes.map(({ label, notes }) => (
          <Column key={label} gap="md" align="flex-start" style={styles.notes}>
            <Tag label={label} />
            {notes.map(({ side, text }) => (
              <Column key={side} accessible gap="xs" style={styles.note}>
                <SideLegend side={side} text={comparison[side].label} />
                <Text>{text}</Text>
              </Column>
            ))}
          </Column>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  root: { paddingTop: SPACING.md },
  notes: { padding: SPACING.lg },
  note: { alignSelf: 'stretch' },
});
