import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { DailyForecast } from '@/lib/weather/forecast';
import { DayRow } from './DayRow';

type DailyForecastListProps = { days: DailyForecast[]; todayDate: string };

export function DailyForecastList({ days, todayDate }: DailyForecastListProps): ReactElement {
  const { t } = useTranslation();
  const temperatures = days
    .flatMap((day) => [day.minCelsius, day.maxCelsius])
    .filter((value) => value !== null);
  const weekRange = { minCelsius: Math.min(...temperatures), maxCelsius: Math.max(...temperatures) };
  return (
    <Section title={t('weather.dayCount', { count: days.length })}>
      <RowGroup>
        {days.map((day) => (
          <DayRow key={day.date} day={day} isToday={day.date === todayDate} weekRange={weekRange} />
        ))}
      </RowGroup>
    </Section>
  );
}
