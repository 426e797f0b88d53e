import type { ReactElement } from 'react';
import { View } from 'react-native';
import { parseWholeNumber } from '@/lib/format/parseWholeNumber';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { FieldError } from './FieldError';
import { Row } from './Row';
import { Stepper, type StepperProps } from './Stepper';

type NumberRowProps = Omit<StepperProps, 'isLarge'> & { description?: string };

export function NumberRow({ description, ...stepperProps }: NumberRowProps): ReactElement {
  const { t } = useTranslation();
  const { label, text, min, max } = stepperProps;
  return (
    <View>
      <Row title={label} description={description}>
        <Stepper {...stepperProps} />
      </Row>
      {parseWholeNumber(text, min, max) === undefined && (
        <FieldError message={t('common.numberOutOfRange', { min, max })} />
      )}
    </View>
  );
}
