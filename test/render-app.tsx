import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import type { WorkspaceRecords } from '@dev/workspaces/workspace-records';
import { selectFormula } from '@/data/repositories/formula-repository';
import { ServicesContext } from '@/shared/services';
import { createTestWorkspace } from './create-test-workspace';
import type { FakeServices } from './fake-services';

/** Mounts the real routes at `url`, as a launch of the app with these services. */
export async function launchApp(services: FakeServices, url = '/') {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  renderRouter('src/app', { initialUrl: url, wrapper });
  await act(async () => undefined);
}

/** Launches the app on a database that holds `records`. */
export async function renderApp(url: string, records?: WorkspaceRecords) {
  const { services, store } = await createTestWorkspace(records);
  const { database } = store.getState();
  await launchApp(services, url);
  return { services, database, readFormula: (id: string) => selectFormula(database, id) };
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Focuses the field, replaces its text and leaves it. */
export function fillField(label: string | RegExp, text: string) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
}
