import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/lib/i18n/LanguageContext';

type RoundRobinNoticeProps = {
  roundCount: number;
  perfectRoundCount: number;
  onChangeRoundCount: (roundCount: number) => void;
};

export function RoundRobinNotice({
  roundCount,
  perfectRoundCount: count,
  onChangeRoundCount,
}: RoundRobinNoticeProps): ReactElement {
  const { t } = useTranslation();
  if (roundCount === count) return <Notice tone="accent" icon="sparkles" message={t('setup.perfect')} />;
  return (
    <Notice
      tone="accent"
      icon="bulb-outline"
      message={t('setup.perfectHint', { count })}
      action={{ label: t('setup.usePerfect', { count }), onPress: () => onChangeRoundCount(count) }}
    />
  );
}
