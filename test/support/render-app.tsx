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

const PRESS_INTERVAL_MS = 1000;
const DOUBLE_TAP_INTERVAL_MS = 150;
let lastPressTime = 0;

async function sendPress(control: Parameters<typeof fireEvent.press>[0], intervalMs: number) {
  lastPressTime += intervalMs;
  await act(async () => fireEvent.press(control, { timeStamp: lastPressTime }));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await sendPress(await screen.findByRole(role, { name }), PRESS_INTERVAL_MS);
}

export async function doubleTapButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await sendPress(button, PRESS_INTERVAL_MS);
  await sendPress(button, DOUBLE_TAP_INTERVAL_MS);
}

/** Focuses the field, replaces its text and leaves it. */
export function fillField(label: string | RegExp, text: string) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
}
