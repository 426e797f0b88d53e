import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import type { MessageKey } from '@/lib/i18n/catalog';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { LocationFailure } from '@/lib/weather/locateDevice';

const FAILURE_TEXTS: Record<LocationFailure, { reason: MessageKey; action: MessageKey }> = {
  denied: { reason: 'weather.locationDenied', action: 'weather.allow' },
  blocked: { reason: 'weather.locationDenied', action: 'weather.openSettings' },
  disabled: { reason: 'weather.locationDisabled', action: 'common.retry' },
  unavailable: { reason: 'weather.locationUnavailable', action: 'common.retry' },
};

type LocationNoticeProps = {
  failure: LocationFailure;
  /** The earlier position that the screen shows instead. */
  lastPlaceName?: string;
  onRetry: () => void;
};

export function LocationNotice({ failure, lastPlaceName, onRetry }: LocationNoticeProps): ReactElement {
  const { t } = useTranslation();
  const reason = t(FAILURE_TEXTS[failure].reason);
  return (
    <Notice
      icon="navigate-outline"
      message={lastPlaceName ? t('weather.showingLastPlace', { reason, place: lastPlaceName }) : reason}
      action={{
        label: t(FAILURE_TEXTS[failure].action),
        onPress: failure === 'blocked' ? () => void Linking.openSettings() : onRetry,
      }}
    />
  );
}
