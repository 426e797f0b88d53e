import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row, type RowProps } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ActionRowProps = Omit<RowProps, 'children'> & {
  onPress: () => void;
  value?: string;
  trailingIcon?: IconName | null;
  /** The description then states the reason. */
  isDisabled?: boolean;
};

export function ActionRow({
  onPress,
  value,
  trailingIcon = 'chevron-forward',
  isDisabled = false,
  ...rowProps
}: ActionRowProps): ReactElement {
  return (
    <Touchable
      aria-label={value === undefined ? rowProps.title : `${rowProps.title}, ${value}`}
      accessibilityHint={rowProps.description}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <Row {...rowProps} color={isDisabled ? 'textSecondary' : rowProps.color}>
        {value !== undefined && (
          <Text variant="caption" maxFontSizeMultiplier={1.2} color="textSecondary" style={styles.value}>
            {value}
          </Text>
        )}
        {trailingIcon && !isDisabled && <Icon name={trailingIcon} size={18} color="textSecondary" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '45%', textAlign: 'right' },
});
