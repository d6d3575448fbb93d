import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/shared/ui/not-found-screen';

export default function NotFoundRoute(): ReactElement {
  return <NotFoundScreen subject="Page" />;
}
