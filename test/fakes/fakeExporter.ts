import type { Exporter, PrintableDocument } from '@/lib/services/Exporter';

export type FakeExporter = Exporter & {
  printedDocuments: PrintableDocument[];
  sharedDocuments: PrintableDocument[];
  sharedTexts: string[];
  /** The PDF files that exist. */
  fileNames: Set<string>;
};

export function createFakeExporter(): FakeExporter {
  const exporter: FakeExporter = {
    printedDocuments: [],
    sharedDocuments: [],
    sharedTexts: [],
    fileNames: new Set(),
    async printDocument(document) {
      exporter.fileNames.add(document.fileName);
      exporter.printedDocuments.push(document);
    },
    async sharePdf(document) {
      exporter.fileNames.add(document.fileName);
      exporter.sharedDocuments.push(document);
    },
    async shareText(text) {
      exporter.sharedTexts.push(text);
    },
    async deleteExportedFiles() {
      exporter.fileNames.clear();
    },
  };
  return exporter;
}
