import { getSessionContent } from './getSessionContent';
import { getSurfaceStatus } from './getSurfaceStatus';
import { HOME_URL, SCHEDULE_URL } from './links';
import type { SurfaceInput, WidgetContent } from './types';

export function getWidgetContent(input: SurfaceInput): WidgetContent {
  const { t } = input.translator;
  const appName = t('common.appName');
  if (!input.schedule) {
    const message = t('surfaces.emptyMessage');
    return { kind: 'message', url: HOME_URL, appName, title: t('surfaces.emptyTitle'), message };
  }
  const status = getSurfaceStatus(input.schedule);
  if (status.isFinished) {
    const message = t('surfaces.finishedMessage', { count: status.matchCount });
    return { kind: 'message', url: SCHEDULE_URL, appName, title: t('surfaces.finishedTitle'), message };
  }
  return getSessionContent(status, input);
}
