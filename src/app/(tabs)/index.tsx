import type { ReactElement } from 'react';
import { FormulasScreen } from '@/features/formulas/formulas-screen';

export default function FormulasRoute(): ReactElement {
  return <FormulasScreen reminder={null} />;
}
