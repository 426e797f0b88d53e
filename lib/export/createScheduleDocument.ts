import dayjs from 'dayjs';
import { formatDate } from '@/lib/format/formatDate';
import type { Translator } from '@/lib/i18n/translators';
import type { PrintableDocument } from '@/lib/services/Exporter';
import type { Schedule } from '@/lib/session/types';
import { createRoundsTable } from './createRoundsTable';
import { createStandingsTable } from './createStandingsTable';
import { createTallyTable } from './createTallyTable';
import { formatScheduleSize } from './formatScheduleSize';
import { PAGE_CSS } from './pageStyles';
import { paginateTables } from './paginateTables';

/** Returns the printed sheet: the rounds, the tally and, once a match has a score, the standings. */
export function createScheduleDocument(schedule: Schedule, translator: Translator): PrintableDocument {
  const { t, language } = translator;
  const title = t('share.documentTitle');
  const date = formatDate(schedule.createdAt, language, 'long');
  const size = formatScheduleSize(schedule, translator);
  const pages = paginateTables([
    createRoundsTable(schedule, translator),
    createTallyTable(schedule, translator),
    createStandingsTable(schedule, translator),
  ]);
  const sections = pages.map((tablesHtml, pageIndex) => {
    const pageNumber = t('share.page', { number: pageIndex + 1, total: pages.length });
    return `<section>
<header>
<div><h1>${title}</h1><p>${date}</p></div>
<aside><p>${t('common.appName')} · ${pageNumber}</p><p>${size}</p></aside>
</header>
${tablesHtml}
</section>`;
  });
  return {
    fileName: `${t('common.appName')}-${dayjs(schedule.createdAt).format('YYYY-MM-DD')}.pdf`,
    html: `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${PAGE_CSS}</style>
</head>
<body>${sections.join('')}</body>
</html>`,
  };
}
