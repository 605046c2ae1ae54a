import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { FieldFrame, useFieldStyles } from './FieldFrame';
import type { FieldMessageProps } from './FieldMessage';
import { Input } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldMessageProps {
  label: string;
  /** Secondary text after the value, such as the airline's name after its code. */
  detail?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput | null>;
}

export function TextField({
  label,
  detail,
  trailing,
  error,
  warning,
  hint,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);
  return (
    <FieldFrame {...{ isFocused, trailing, error, warning, hint, style }}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={fieldStyles.content}
      >
        <View style={fieldStyles.text}>
          <Text aria-hidden variant="footnote" color="textSecondary">
            {label}
          </Text>
          <View style={styles.valueRow}>
            <Input
              ref={inputRef}
              aria-label={label}
              accessibilityHint={error ?? hint}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              style={[
                detail ? styles.shortInput : styles.input,
                inputProps.multiline && styles.multiline,
              ]}
              {...inputProps}
            />
            {!!detail && (
              <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.input}>
                {detail}
              </Text>
            )}
          </View>
        </View>
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1 },
  shortInput: { width: 44 },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
});
