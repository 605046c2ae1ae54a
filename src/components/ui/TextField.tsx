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

import { spacing } from '../../theme';
import { FieldFrame, FieldLabel, useFieldStyles } from './FieldFrame';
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

/** Draws `detail` over the input, after an invisible copy of `value` that takes up its width. */
function ValueDetail({ value, detail }: { value?: string; detail: string }): ReactNode {
  return (
    <View style={styles.overlay}>
      <Text aria-hidden variant="bodyMedium" style={styles.spacer}>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.detail}>
        {detail}
      </Text>
    </View>
  );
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
          <FieldLabel label={label} />
          <View>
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
              style={inputProps.multiline && styles.multiline}
              {...inputProps}
            />
            {!!detail && <ValueDetail value={inputProps.value} detail={detail} />}
          </View>
        </View>
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 84, textAlignVertical: 'top' },
  overlay: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
  },
  spacer: { opacity: 0 },
  detail: { flex: 1 },
});
