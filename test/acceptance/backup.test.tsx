import { screen } from 'expo-router/testing-library';
import { createSampleWorkspace } from '@dev/workspaces/sample-workspace';
import { TEST_TIME } from '@test/fake-services';
import { readWorkspaceContent } from '@test/read-workspace-content';
import { launchApp, pressControl, renderApp } from '@test/render-app';

async function exportSampleWorkspace() {
  const app = await renderApp('/settings', createSampleWorkspace(new Date(TEST_TIME)));
  await pressControl(/Export full backup/);
  await screen.findByText(/Last exported today/);
  return { ...app, content: app.services.device.sharedFiles[0].content as Uint8Array };
}

test('check 11: importing an exported backup after deleting everything restores all records', async () => {
  const { services, database, content } = await exportSampleWorkspace();
  const expected = readWorkspaceContent(database);
  screen.unmount();
  database.execute('DELETE FROM formulas; DELETE FROM materials; DELETE FROM inventory');
  await launchApp(services, '/settings');

  services.device.fileToPick = { name: 'backup.json', content };
  await pressControl(/Import backup/);
  await pressControl('Replace everything');

  await screen.findByText('Backup imported');
  expect(readWorkspaceContent(database)).toEqual(expected);
  expect(screen).toHavePathname('/');
  expect(screen.queryByText('No formulas yet')).toBeNull();
});

test('check 11: importing a corrupted file changes nothing and shows an error', async () => {
  const { services, database, content } = await exportSampleWorkspace();
  const expected = readWorkspaceContent(database);

  services.device.fileToPick = { name: 'backup.json', content: content.slice(0, 500) };
  await pressControl(/Import backup/);

  expect(await screen.findByText(/cut short or damaged/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Replace everything' })).toBeNull();
  expect(readWorkspaceContent(database)).toEqual(expected);
});
