import type { ImageRequireSource } from 'react-native';

import type { CountBadge, DotIcon, PinIcon } from '../../domain/map/overlays';

// `npm run export-markers` draws these images.

type PinImages = Record<'regular' | 'selected', ImageRequireSource>;

export const PIN_IMAGES: Record<PinIcon, PinImages> = {
  flight: {
    regular: require('../../../assets/markers/flight.png'),
    selected: require('../../../assets/markers/flight-selected.png'),
  },
  hotel: {
    regular: require('../../../assets/markers/hotel.png'),
    selected: require('../../../assets/markers/hotel-selected.png'),
  },
  car: {
    regular: require('../../../assets/markers/car.png'),
    selected: require('../../../assets/markers/car-selected.png'),
  },
  taxi: {
    regular: require('../../../assets/markers/taxi.png'),
    selected: require('../../../assets/markers/taxi-selected.png'),
  },
  suggestion: {
    regular: require('../../../assets/markers/suggestion.png'),
    selected: require('../../../assets/markers/suggestion-selected.png'),
  },
};

export const BADGE_IMAGES: Record<CountBadge, PinImages> = {
  2: {
    regular: require('../../../assets/markers/count-2.png'),
    selected: require('../../../assets/markers/count-2-selected.png'),
  },
  3: {
    regular: require('../../../assets/markers/count-3.png'),
    selected: require('../../../assets/markers/count-3-selected.png'),
  },
  4: {
    regular: require('../../../assets/markers/count-4.png'),
    selected: require('../../../assets/markers/count-4-selected.png'),
  },
  5: {
    regular: require('../../../assets/markers/count-5.png'),
    selected: require('../../../assets/markers/count-5-selected.png'),
  },
  6: {
    regular: require('../../../assets/markers/count-6.png'),
    selected: require('../../../assets/markers/count-6-selected.png'),
  },
  7: {
    regular: require('../../../assets/markers/count-7.png'),
    selected: require('../../../assets/markers/count-7-selected.png'),
  },
  8: {
    regular: require('../../../assets/markers/count-8.png'),
    selected: require('../../../assets/markers/count-8-selected.png'),
  },
  9: {
    regular: require('../../../assets/markers/count-9.png'),
    selected: require('../../../assets/markers/count-9-selected.png'),
  },
  many: {
    regular: require('../../../assets/markers/count-many.png'),
    selected: require('../../../assets/markers/count-many-selected.png'),
  },
};

export const DOT_IMAGES: Record<DotIcon, ImageRequireSource> = {
  user: require('../../../assets/markers/user.png'),
  origin: require('../../../assets/markers/origin.png'),
};
