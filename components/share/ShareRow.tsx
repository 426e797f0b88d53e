import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { useColors } from '@/lib/theme/ThemeContext';

type ShareRowProps = {
  icon: IconName;
  title: string;
  description: string;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function ShareRow({
  icon,
  title,
  description,
  isBusy,
  isDisabled,
  onPress,
}: ShareRowProps): ReactElement {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={title}
      aria-busy={isBusy}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <Row
        icon={icon}
        title={isBusy ? t('share.busy') : title}
        description={description}
        color={isDisabled && !isBusy ? 'textSecondary' : 'text'}
      >
        {isBusy ? (
          <ActivityIndicator size={18} color={colors.accentText} />
        ) : (
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        )}
      </Row>
    </Touchable>
  );
}
