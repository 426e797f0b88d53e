import type { Translator } from '@/lib/i18n/translators';
import type { RainOutlook } from './nextHour';

/** time is the part of headline to highlight. */
type RainDescription = { headline: string; time?: string; detail: string };

export function describeRainOutlook(
  outlook: RainOutlook,
  { t }: Translator,
  formatTimestamp: (timestamp: number) => string,
): RainDescription {
  switch (outlook.kind) {
    case 'unknown':
      return { headline: t('weather.outlookUnknown'), detail: t('weather.noCurrentData') };
    case 'dry':
      return {
        headline: t('weather.dry'),
        detail:
          outlook.laterRainTime === undefined
            ? t('weather.playOn')
            : t('weather.laterRain', { time: formatTimestamp(outlook.laterRainTime) }),
      };
    case 'dryUntil': {
      const time = formatTimestamp(outlook.time);
      return { headline: t('weather.dryUntil', { time }), time, detail: t('weather.noLaterData') };
    }
    case 'rainFrom':
    case 'rainUntil': {
      const time = formatTimestamp(outlook.time);
      return {
        headline: t(`weather.${outlook.kind}`, { time }),
        time,
        detail: t(`weather.${outlook.intensity}`),
      };
    }
    case 'rainAllHour':
    case 'rainNow':
      return { headline: t(`weather.${outlook.kind}`), detail: t(`weather.${outlook.intensity}`) };
  }
}
