export type PrintableDocument = {
  /** Laid out for A4 paper, with its own margins and page breaks. */
  html: string;
  /** The name of the PDF file, with its extension. */
  fileName: string;
};

/** Hands a schedule to the system's print and share dialogs. Cancelling a dialog is not a rejection. */
export type Exporter = {
  printDocument: (document: PrintableDocument) => Promise<void>;
  sharePdf: (document: PrintableDocument) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Deletes every PDF file that printDocument and sharePdf wrote. */
  deleteExportedFiles: () => Promise<void>;
};
