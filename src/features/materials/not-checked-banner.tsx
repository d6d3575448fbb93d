import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import type { ReactElement } from 'react';
import { Banner } from '@/shared/ui/banner';

export function NotCheckedBanner({ onFix }: { onFix?(): void }): ReactElement {
  return (
    <Banner
      tone="warning"
      icon={ShieldQuestionMark}
      title="Not checked for safety"
      message="It needs its constituents, or a CAS number and “Single aroma chemical”."
      action={onFix && { label: 'Add', onPress: onFix }}
    />
  );
}
