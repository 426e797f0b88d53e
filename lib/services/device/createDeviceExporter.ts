import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Exporter, PrintableDocument } from '@/lib/services/Exporter';

const A4_SIZE_POINTS = { width: 595, height: 842 };

/** The directory in which expo-print writes its files on both platforms. */
function getOutputDirectory(): Directory {
  return new Directory(Paths.cache, 'Print');
}

/** Returns the URI of the PDF file. It replaces an earlier file with the same fileName. */
async function writePdf({ html, fileName }: PrintableDocument): Promise<string> {
  // Without textZoom, Android applies the system font scale and the pages overflow.
  const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, textZoom: 100 });
  const outputFile = new File(getOutputDirectory(), fileName);
  await new File(uri).move(outputFile, { overwrite: true });
  return outputFile.uri;
}

/** iOS rejects with this code when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export function createDeviceExporter(): Exporter {
  return {
    // Printing the PDF rather than the HTML keeps the page breaks on any paper size.
    async printDocument(document) {
      const uri = await writePdf(document);
      try {
        await printAsync({ uri });
      } catch (error) {
        if (!isPrintCancellation(error)) throw error;
      }
    },
    async sharePdf(document) {
      await shareAsync(await writePdf(document), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    async deleteExportedFiles() {
      const outputDirectory = getOutputDirectory();
      if (outputDirectory.exists) outputDirectory.delete();
    },
  };
}
