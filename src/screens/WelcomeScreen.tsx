import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import background from '../../assets/brand/welcome.webp';
import { AppIcon } from '../components/settings/AppIcon';
import { Banner, Button, Text, useBottomInset } from '../components/ui';
import { useSession } from '../hooks/useSession';
import type { ScreenProps } from '../navigation/params';
import { createStyles, spacing, useTheme } from '../theme';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { expiredEmail } = useSession();
  const isFocused = useIsFocused();
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <Image source={background} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[colors.welcomeBackgroundClear, colors.welcomeBackground]}
        locations={[0, 0.6]}
        style={[styles.content, { paddingBottom }]}
      >
        <View style={styles.brand}>
          <AppIcon size={44} />
          <Text role="heading" variant="display" color="onImage" maxFontSizeMultiplier={1.3}>
            {t('common.appName')}
          </Text>
        </View>
        <Text variant="lead" color="onImage">
          {t('auth.welcome.tagline')}
        </Text>
        {expiredEmail !== null && (
          <Banner
            isAlert
            tone="warning"
            icon="lock-closed"
            title={t('auth.welcome.expiredTitle')}
            message={t('auth.welcome.expiredMessage')}
          />
        )}
        <Button
          variant="onImage"
          icon="mail-outline"
          label={t('auth.welcome.signIn')}
          onPress={() => navigation.navigate('SignInEmail')}
          style={styles.button}
        />
      </LinearGradient>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.welcomeBackground },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: 3 * spacing.xxl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: { marginTop: spacing.lg },
}));
