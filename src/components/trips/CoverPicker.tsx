import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { COVER_NAMES } from '../../domain/trips/covers';
import type { TripFormControl } from '../../hooks/useTripForm';
import { createStyles } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { CoverCaption } from './CoverCaption';
import { TripCover } from './TripCover';

const PREVIEW_HEIGHT = 204;
const OPTION_SIZE = 60;

/** A live preview of the trip's card, above the covers to choose from. */
export function CoverPicker({ control }: { control: TripFormControl }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    field: { value: selectedCover, onChange },
  } = useController({ control, name: 'cover' });
  const [title, destination] = useWatch({ control, name: ['title', 'destination'] });
  const city = {
    destinationCity: destination?.name ?? '',
    destinationCountryCode: destination?.countryCode ?? null,
  };

  return (
    <View style={styles.picker}>
      <TripCover trip={{ ...city, cover: selectedCover }} style={styles.preview}>
        {!!title && (
          <CoverCaption>
            <Text aria-hidden variant="title" color="onImage" numberOfLines={1}>
              {title}
            </Text>
          </CoverCaption>
        )}
      </TripCover>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
      >
        <View role="radiogroup" aria-label={t('trips.editor.cover')} style={styles.options}>
          {[null, ...COVER_NAMES].map((cover) => (
            <Touchable
              key={cover ?? 'automatic'}
              role="radio"
              aria-checked={cover === selectedCover}
              aria-label={cover ? t(`trips.cover.${cover}`) : t('trips.editor.automaticCover')}
              onPress={() => onChange(cover)}
              style={[styles.option, cover === selectedCover && styles.selectedOption]}
            >
              {cover ? (
                <TripCover trip={{ ...city, cover }} style={styles.thumbnail} />
              ) : (
                <View style={[styles.thumbnail, styles.automatic]}>
                  <Icon name="sparkles" size={18} color="accent" />
                  <Text variant="footnoteStrong" color="accent" numberOfLines={1}>
                    {t('trips.editor.automaticCoverShort')}
                  </Text>
                </View>
              )}
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  picker: { gap: spacing.sm },
  preview: {
    height: PREVIEW_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: radii.featuredCard,
  },
  scroller: { marginHorizontal: -spacing.gutter },
  options: { flexDirection: 'row', paddingHorizontal: spacing.gutter - spacing.xs },
  option: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.field + spacing.xs,
  },
  selectedOption: { borderColor: colors.accent },
  thumbnail: { width: OPTION_SIZE, height: OPTION_SIZE, borderRadius: radii.field },
  automatic: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    backgroundColor: colors.accentTint,
  },
}));
