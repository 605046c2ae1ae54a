import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { FormScreen, ScreenHeader, Text } from '../ui';

interface SignInLayoutProps {
  title: string;
  description: ReactNode;
  children: ReactNode;
}

/** The room that the error and the buttons below the field need above the keyboard. */
const ACTIONS_HEIGHT = 130;

export function SignInLayout({ title, description, children }: SignInLayoutProps): ReactNode {
  const styles = useStyles();
  return (
    <FormScreen header={<ScreenHeader />} keyboardClearance={ACTIONS_HEIGHT}>
      <View style={styles.content}>
        <View style={styles.introduction}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{description}</Text>
        </View>
        {children}
      </View>
    </FormScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.xl, paddingHorizontal: spacing.sm, paddingTop: spacing.md },
  introduction: { gap: spacing.md },
}));
