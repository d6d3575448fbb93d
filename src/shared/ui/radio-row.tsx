import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { Touchable } from './touchable';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ title, subtitle, isSelected, onPress }: RadioRowProps): ReactElement {
  const mark = isSelected ? (
    <Icon icon={CircleCheck} color="accent" size={22} />
  ) : (
    <Icon icon={Circle} color="textMuted" size={22} />
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow title={title} subtitle={subtitle} trailing={mark} />
    </Touchable>
  );
}
