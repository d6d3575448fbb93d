import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent, type ViewProps } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableProps extends ViewProps {
  label: string;
  /** From 0 to `maximum`. */
  value: number;
  maximum: number;
  step: number;
  /** Announced instead of `value`. */
  valueText: string;
  onAdjust(value: number): void;
}

/** Presents a dragged control to screen readers as one value that a swipe steps up or down. */
export function Adjustable({
  label,
  value,
  maximum,
  step,
  valueText,
  onAdjust,
  ...props
}: AdjustableProps): ReactElement {
  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'increment') onAdjust(Math.min(maximum, value + step));
    if (actionName === 'decrement') onAdjust(Math.max(0, value - step));
  }
  return (
    <View
      accessible
      // iOS derives no adjustable trait from `role="slider"`.
      accessibilityRole="adjustable"
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={value}
      aria-valuetext={valueText}
      {...props}
    />
  );
}
