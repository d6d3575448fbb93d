import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BalanceSheet } from '@/features/balance/balance-sheet';

export default function BalanceSheetRoute(): ReactElement {
  const { formulaId, only } = useLocalSearchParams<{ formulaId: string; only?: string }>();
  return <BalanceSheet formulaId={formulaId} isSafetyOnly={only === 'safety'} />;
}
