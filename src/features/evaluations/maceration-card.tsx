import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { getMacerationStatus } from '@/shared/formulation/maceration-status';
import type { Maceration } from '@/shared/formulation/records/maceration';
import { getSheetHref } from '@/shared/routes';
import { Card } from '@/shared/ui/card';
import { Icon } from '@/shared/ui/icon';
import { Column, Row } from '@/shared/ui/layout';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';
import { useFormatter } from '@/shared/use-formatter';
import { useToday } from '@/shared/use-today';
import { describeMaceration } from './describe-maceration';
import { ProgressRing, type ProgressRingProps } from './progress-ring';

interface MacerationCardProps {
  formulaId: string;
  maceration: Maceration | undefined;
}

export function MacerationCard({ formulaId, maceration }: MacerationCardProps): ReactElement {
  const today = useToday();
  const { title, detail } = describeMaceration(maceration, today, useFormatter());
  return (
    <Touchable
      aria-label={`${maceration ? 'Edit' : 'Start'} maceration. ${title}. ${detail}`}
      onPress={() => router.push(getSheetHref(formulaId, 'maceration'))}
    >
      <Card>
        <Row gap="md">
          <ProgressRing {...getRingProps(maceration, today)} />
          <Column isFlexible>
            <Text variant="sectionLabel" color="textMuted">
              Maceration
            </Text>
            <Text variant="cardTitle">{title}</Text>
            <Text variant="secondary" color="textMuted">
              {detail}
            </Text>
          </Column>
          {maceration ? (
            <Icon icon={Pencil} color="textMuted" size={18} />
          ) : (
            <Text variant="secondaryStrong" color="accent">
              Start
            </Text>
          )}
        </Row>
      </Card>
    </Touchable>
  );
}

function getRingProps(maceration: Maceration | undefined, today: Date): ProgressRingProps {
  if (!maceration) return { fraction: 0, color: 'textMuted', icon: Hourglass };
  const status = getMacerationStatus(maceration, today);
  switch (status.phase) {
    case 'scheduled':
      return { fraction: 0, color: 'accent', icon: CalendarClock };
    case 'running':
      return {
        fraction: status.dayNumber / maceration.targetDays,
        color: 'accent',
        icon: Hourglass,
      };
    case 'ready':
      return { fraction: 1, color: 'success', icon: Check };
  }
}
