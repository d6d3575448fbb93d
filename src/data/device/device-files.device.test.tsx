import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { exportStorage, pickFile, printHtmlToPdf, shareSheet } from './device-files';

// expo-file-system ships an in-memory file system for Jest; these three ship no behaviour.
jest.mock('expo-document-picker');
jest.mock('expo-print');
jest.mock('expo-sharing');

function writeCacheFile(path: string, content: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

afterEach(() => jest.restoreAllMocks());

test('an export replaces the earlier file of the same name', async () => {
  await exportStorage.writeFile('Été 1.pdf', 'a longer first version');
  const uri = await exportStorage.writeFile('Été 1.pdf', Uint8Array.of(0, 255));
  expect([...(await new File(uri).bytes())]).toEqual([0, 255]);
});

test('clearFiles deletes exported, picked and printed files, and nothing else', async () => {
  const files = [
    new File(await exportStorage.writeFile('backup.json', '{}')),
    writeCacheFile('DocumentPicker/picked.csv', ''),
    writeCacheFile('Print/printed.pdf', ''),
    writeCacheFile('ExponentAsset.ttf', ''),
  ];
  exportStorage.clearFiles();
  expect(files.map((file) => file.exists)).toEqual([false, false, false, true]);
});

test('clearFiles does not throw when a directory cannot be deleted', async () => {
  await exportStorage.writeFile('backup.json', '{}');
  jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
    throw new Error('EBUSY');
  });
  jest.spyOn(console, 'warn').mockImplementation();
  expect(exportStorage.clearFiles).not.toThrow();
});

test('the share sheet receives the MIME type, which Android needs', async () => {
  jest.mocked(shareAsync).mockResolvedValue();
  await shareSheet.shareFile('file:///a.csv', 'text/csv');
  expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', { mimeType: 'text/csv' });
});

test('a picked file has its size and content when the provider omits the size', async () => {
  const { uri } = writeCacheFile('DocumentPicker/copy.csv', 'abc');
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri, name: 'Rose.csv' }] });
  const file = await pickFile();
  expect(file).toMatchObject({ name: 'Rose.csv', byteCount: 3 });
  expect([...(await file.readBytes())]).toEqual([97, 98, 99]);
});

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test('a second pick while the picker is open gives null', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue({ code: 'ERR_PICKING_IN_PROGRESS' });
  expect(await pickFile()).toBeNull();
});

test('any other failure of the picker rejects', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('No activity found'));
  await expect(pickFile()).rejects.toThrow('No activity found');
});

test('HTML is printed on A4 and read back as bytes', async () => {
  const { uri } = writeCacheFile('Print/sheet.pdf', '%');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
  expect([...(await printHtmlToPdf('<p>α</p>'))]).toEqual([0x25]);
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>α</p>', width: 595, height: 842 }),
  );
});
