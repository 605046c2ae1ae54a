import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';

import { FieldFrame, FieldLabel, useFieldStyles } from './FieldFrame';
import type { FieldMessageProps } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends FieldMessageProps {
  label: string;
  value?: string | null;
  /** Secondary text after the value, such as the airport's name after its code. */
  detail?: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  /** Adds a button that empties the field while it has a value. */
  onClear?: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A field whose value is chosen in a sheet. It is a button named "label, value". */
export function PickerField({
  label,
  value,
  detail,
  placeholder,
  icon,
  onPress,
  onClear,
  isDisabled,
  ...frameProps
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const clearButton = onClear && value && (
    <IconButton
      variant="plain"
      color="textSecondary"
      icon="close-circle"
      label={t('common.clearField', { label })}
      onPress={onClear}
    />
  );
  return (
    <FieldFrame trailing={clearButton} {...frameProps}>
      <Touchable
        aria-label={[label, value, detail].filter(Boolean).join(', ')}
        accessibilityHint={frameProps.error}
        isDisabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={styles.content}
      >
        <View style={styles.text}>
          <FieldLabel label={label} />
          {value ? (
            <Text variant="bodyMedium" numberOfLines={3}>
              {value}
              {!!detail && <Text variant="caption" color="textSecondary">{`  ${detail}`}</Text>}
            </Text>
          ) : (
            <Text color="textSecondary">{placeholder ?? t('common.choose')}</Text>
          )}
        </View>
        {icon && !clearButton && <Icon name={icon} size={18} color="textSecondary" />}
      </Touchable>
    </FieldFrame>
  );
}
