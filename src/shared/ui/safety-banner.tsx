import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { getFormulaHref } from '@/shared/routes';
import type { SafetyAssessment } from '../formulation/safety/assess-safety';
import { describeStrength, describeVerdict } from '../formulation/safety/describe-safety';
import { useFormatter } from '../use-formatter';
import { Banner } from './banner';

interface SafetyBannerProps {
  assessment: SafetyAssessment;
  formulaId: string;
}

/** Warns that the formula's batch exceeds a limit, and renders nothing otherwise. */
export function SafetyBanner({ assessment, formulaId }: SafetyBannerProps): ReactElement | null {
  const format = useFormatter();
  if (assessment.verdict !== 'over') return null;
  return (
    <Banner
      tone="danger"
      icon={ShieldAlert}
      title={describeVerdict(assessment, format)}
      message={describeStrength(assessment, format)}
      action={{
        label: 'Review',
        onPress: () => router.push(getFormulaHref(formulaId, 'safety')),
      }}
    />
  );
}
