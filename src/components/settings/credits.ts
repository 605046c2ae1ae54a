export interface Credit {
  name: string;
  /** Null for a work in the public domain. */
  license: string | null;
  url: string;
}

/** Keyed by what the data is used for. */
export const DATA_CREDITS = {
  airports: {
    name: 'airportsdata',
    license: 'MIT',
    url: 'https://github.com/mborsetti/airportsdata',
  },
  airportSizes: { name: 'OurAirports', license: null, url: 'https://ourairports.com/data/' },
  cities: { name: 'GeoNames', license: 'CC BY 4.0', url: 'https://www.geonames.org/about.html' },
  addresses: {
    name: '© OpenStreetMap contributors',
    license: 'ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  timeZones: {
    name: 'Timezone Boundary Builder',
    license: 'ODbL',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
  worldMap: {
    name: 'Natural Earth',
    license: null,
    url: 'https://www.naturalearthdata.com/about/terms-of-use/',
  },
} satisfies Record<string, Credit>;

export const SOFTWARE_CREDITS: Credit[] = [
  { name: 'Sora', license: 'SIL OFL 1.1', url: 'https://github.com/sora-xor/sora-font' },
  { name: 'Ionicons', license: 'MIT', url: 'https://github.com/ionic-team/ionicons' },
  { name: 'React Native', license: 'MIT', url: 'https://github.com/react/react-native' },
  { name: 'Expo', license: 'MIT', url: 'https://github.com/expo/expo' },
  {
    name: 'React Navigation',
    license: 'MIT',
    url: 'https://github.com/react-navigation/react-navigation',
  },
  {
    name: 'react-native-maps',
    license: 'MIT',
    url: 'https://github.com/react-native-maps/react-native-maps',
  },
  { name: 'Notifee', license: 'Apache 2.0', url: 'https://github.com/invertase/notifee' },
  { name: 'i18next', license: 'MIT', url: 'https://github.com/i18next/i18next' },
  { name: 'D3', license: 'ISC', url: 'https://github.com/d3/d3-geo' },
];
