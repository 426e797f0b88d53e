import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createScheduleDocument } from '@/lib/export/createScheduleDocument';
import { formatRoundText, formatScheduleText } from '@/lib/export/formatText';
import { usePressGuard } from '@/lib/hooks/usePressGuard';
import type { MessageKey } from '@/lib/i18n/catalog';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { useServices } from '@/lib/services/ServicesContext';
import { getCurrentRoundIndex } from '@/lib/session/progress';
import type { Schedule } from '@/lib/session/types';

export type ExportKind = 'print' | 'pdf' | 'scheduleText' | 'roundText';

type ExportState =
  | { status: 'idle' }
  | { status: 'busy'; kind: ExportKind }
  | { status: 'failed'; kind: ExportKind; message: string };

const FAILURE_MESSAGE_KEYS: Record<ExportKind, MessageKey> = {
  print: 'share.printFailed',
  pdf: 'share.pdfFailed',
  scheduleText: 'share.textFailed',
  roundText: 'share.textFailed',
};

/** Exports schedule, and tracks the latest export. Ignores the second press of a double tap. */
export function useExport(schedule: Schedule): {
  state: ExportState;
  startExport: (kind: ExportKind) => void;
} {
  const { exporter } = useServices();
  const translator = useTranslation();
  const guardPress = usePressGuard();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  const exportFunctions: Record<ExportKind, () => Promise<void>> = {
    print: () => exporter.printDocument(createScheduleDocument(schedule, translator)),
    pdf: () => exporter.sharePdf(createScheduleDocument(schedule, translator)),
    scheduleText: () => exporter.shareText(formatScheduleText(schedule, translator)),
    roundText: () =>
      exporter.shareText(formatRoundText(schedule, getCurrentRoundIndex(schedule), translator)),
  };

  async function runExport(kind: ExportKind): Promise<void> {
    setState({ status: 'busy', kind });
    try {
      await exportFunctions[kind]();
      setState({ status: 'idle' });
    } catch {
      const message = translator.t(FAILURE_MESSAGE_KEYS[kind]);
      setState({ status: 'failed', kind, message });
      AccessibilityInfo.announceForAccessibility(message);
    }
  }

  return { state, startExport: (kind) => guardPress(() => void runExport(kind)) };
}
