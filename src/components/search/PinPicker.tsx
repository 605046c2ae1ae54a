import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Coordinates } from '../../domain/map/geometry';
import type { PinIcon } from '../../domain/map/overlays';
import type { PinAdjustment } from '../../hooks/usePinAdjustment';
import { createStyles, durations, radii, spacing } from '../../theme';
import { MapPin } from '../map/MapPin';
import { MapSurface } from '../map/MapSurface';
import { Button, EmptyState, Text, useBottomInset, type ButtonProps } from '../ui';

const TARGET_SIZE = 8;
// The panel's rounded corners overlap the map.
const MAP_PADDING = { top: 0, right: 0, bottom: radii.sheet, left: 0 };

interface PinPickerProps {
  icon: PinIcon;
  adjustment: PinAdjustment;
  confirmAction: ButtonProps;
  secondaryAction?: ButtonProps;
  /** The address, above the buttons. */
  children: ReactNode;
}

/** A map that moves under a fixed pin. */
export function PinPicker({
  icon,
  adjustment,
  confirmAction,
  secondaryAction,
  children,
}: PinPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [isMoving, setIsMoving] = useState(false);
  // The camera also settles after it opens, which must not set the pin.
  const hasGesture = useRef(false);
  const pinOffsetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isMoving ? -spacing.md : 0, { duration: durations.short }) },
    ],
  }));

  function startMove(): void {
    hasGesture.current = true;
    setIsMoving(true);
  }

  function finishMove(center: Coordinates): void {
    if (hasGesture.current) adjustment.movePin(center);
    hasGesture.current = false;
    setIsMoving(false);
  }

  return (
    <>
      <MapSurface
        isInteractive
        viewport={adjustment.viewport}
        padding={MAP_PADDING}
        onGestureStart={startMove}
        onCameraSettle={finishMove}
        renderFallback={(failure) => (
          <EmptyState
            isCompact
            artwork={failure === 'offline' ? 'offline' : 'noResults'}
            title={t(`map.failure.${failure}`)}
            message={t(`search.pin.failure.${failure}`)}
            style={styles.fallback}
          />
        )}
      >
        <View style={styles.overlay}>
          <View style={styles.upperHalf}>
            <View style={styles.instruction}>
              <Text variant="label" align="center">
                {t('search.pin.instruction')}
              </Text>
            </View>
            <View style={styles.target} />
            <Animated.View style={pinOffsetStyle}>
              <MapPin icon={icon} />
            </Animated.View>
          </View>
        </View>
      </MapSurface>
      <View style={[styles.panel, { paddingBottom: bottomInset }]}>
        {children}
        <Button isDisabled={isMoving || !adjustment.selection.coordinates} {...confirmAction} />
        {secondaryAction && <Button variant="text" size="compact" {...secondaryAction} />}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, elevation }) => ({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: MAP_PADDING.bottom,
    left: 0,
    pointerEvents: 'none',
  },
  upperHalf: { height: '50%', alignItems: 'center', justifyContent: 'space-between' },
  instruction: {
    margin: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...elevation.floating,
  },
  target: {
    position: 'absolute',
    bottom: -TARGET_SIZE / 2,
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
  fallback: { paddingBottom: spacing.lg + MAP_PADDING.bottom },
  panel: {
    gap: spacing.md,
    marginTop: -MAP_PADDING.bottom,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
