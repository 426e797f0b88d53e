import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createDeviceExporter } from '@/lib/services/device/createDeviceExporter';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { html: '<p>first</p>', fileName: 'Changeover-2027-01-03.pdf' };
const exporter = createDeviceExporter();
const outputDirectory = new Directory(Paths.cache, 'Print');
const outputFile = new File(outputDirectory, DOCUMENT.fileName);

beforeEach(() => {
  jest.clearAllMocks();
  if (outputDirectory.exists) outputDirectory.delete();
  // Like the native module, this writes a file with a generated name into the cache's Print directory.
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = '' } = {}) => {
    const file = new File(outputDirectory, 'generated.pdf');
    file.create({ intermediates: true });
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('sharePdf renders A4 pages that ignore the system font scale', async () => {
  await exporter.sharePdf(DOCUMENT);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: DOCUMENT.html,
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('sharePdf shares the file under fileName', async () => {
  await exporter.sharePdf(DOCUMENT);
  expect(shareAsync).toHaveBeenCalledWith(outputFile.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('a second export with the same fileName replaces the first', async () => {
  await exporter.sharePdf(DOCUMENT);
  await exporter.sharePdf({ ...DOCUMENT, html: '<p>second</p>' });
  expect(outputDirectory.list().map((entry) => entry.name)).toEqual([DOCUMENT.fileName]);
  expect(await outputFile.text()).toBe('<p>second</p>');
});

test('printDocument prints the PDF file', async () => {
  await exporter.printDocument(DOCUMENT);
  expect(printAsync).toHaveBeenCalledWith({ uri: outputFile.uri });
});

test('printDocument resolves when the print dialog is cancelled', async () => {
  const cancellation = Object.assign(new Error('Printing did not complete'), {
    code: 'ERR_PRINT_INCOMPLETE',
  });
  jest.mocked(printAsync).mockRejectedValueOnce(cancellation);
  await expect(exporter.printDocument(DOCUMENT)).resolves.toBeUndefined();
});

test('printDocument rejects when the print job fails', async () => {
  const failure = Object.assign(new Error('Printing job encountered an error'), {
    code: 'ERR_PRINTING_JOB_FAILED',
  });
  jest.mocked(printAsync).mockRejectedValueOnce(failure);
  await expect(exporter.printDocument(DOCUMENT)).rejects.toBe(failure);
});

test('shareText passes the text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await exporter.shareText('Round 1');
  expect(share).toHaveBeenCalledWith({ message: 'Round 1' });
});

test('deleteExportedFiles deletes the PDF files', async () => {
  await exporter.sharePdf(DOCUMENT);
  await exporter.deleteExportedFiles();
  expect(outputFile.exists).toBe(false);
});

test('deleteExportedFiles resolves when nothing was exported', async () => {
  await expect(exporter.deleteExportedFiles()).resolves.toBeUndefined();
});
