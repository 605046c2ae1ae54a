import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '../../domain/auth/credentials';
import { createStyles } from '../../theme';
import { Input, Text } from '../ui';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  ref?: Ref<TextInput>;
}

/** Six boxes drawn behind one transparent input, so that paste and autofill work as usual. */
export function CodeInput({
  code,
  isInvalid,
  onChangeText,
  onSubmit,
  ref,
}: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="title" isTabular maxFontSizeMultiplier={1.3}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <Input
        ref={ref}
        aria-label={t('auth.code.label')}
        value={code}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        submitBehavior="submit"
        selection={{ start: code.length, end: code.length }}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  // Android draws "transparent" text black, and iOS ignores touches below an opacity of 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent },
}));
