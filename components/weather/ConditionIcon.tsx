import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/lib/theme/colors';
import type { WeatherCondition } from '@/lib/weather/getWeatherCondition';

const CONDITION_ICONS: Record<WeatherCondition, { name: IconName; color: ColorName }> = {
  clear: { name: 'sunny', color: 'warning' },
  mainlyClear: { name: 'sunny-outline', color: 'warning' },
  partlyCloudy: { name: 'partly-sunny-outline', color: 'textSecondary' },
  overcast: { name: 'cloud-outline', color: 'textSecondary' },
  fog: { name: 'reorder-four-outline', color: 'textSecondary' },
  drizzle: { name: 'water-outline', color: 'secondaryAccent' },
  freezingRain: { name: 'snow', color: 'secondaryAccent' },
  rain: { name: 'rainy', color: 'secondaryAccent' },
  snow: { name: 'snow-outline', color: 'text' },
  showers: { name: 'rainy-outline', color: 'secondaryAccent' },
  thunderstorm: { name: 'thunderstorm-outline', color: 'secondaryAccent' },
  unknown: { name: 'help-circle-outline', color: 'textSecondary' },
};

type ConditionIconProps = { condition: WeatherCondition };

export function ConditionIcon({ condition }: ConditionIconProps): ReactElement {
  return <Icon {...CONDITION_ICONS[condition]} size={24} />;
}
