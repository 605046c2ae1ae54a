/** Saves the marker artwork to assets/markers at each screen scale, rendered by Chromium. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import which from 'which';

import { COUNT_BADGES, DOT_ICONS, PIN_ICONS } from '../../src/domain/map/overlays';
import { BADGE_FONT_FAMILY, drawBadge, drawDot, drawPin, ICON_FONT_FAMILY } from './markerArtwork';

const OUTPUT_DIRECTORY = 'assets/markers';
const SCALES = [1, 2, 3];

const FONT_FILES = {
  [ICON_FONT_FAMILY]:
    '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
  [BADGE_FONT_FAMILY]: '@expo-google-fonts/sora/700Bold/Sora_700Bold.ttf',
};

const images = [
  ...PIN_ICONS.flatMap((icon) => [
    { name: icon, svg: drawPin(icon, false) },
    { name: `${icon}-selected`, svg: drawPin(icon, true) },
  ]),
  ...COUNT_BADGES.flatMap((badge) => [
    { name: `count-${badge}`, svg: drawBadge(badge, false) },
    { name: `count-${badge}-selected`, svg: drawBadge(badge, true) },
  ]),
  ...DOT_ICONS.map((icon) => ({ name: icon, svg: drawDot(icon) })),
];

function createPageHtml(): string {
  const fontFaces = Object.entries(FONT_FILES).map(([family, modulePath]) => {
    const data = readFileSync(require.resolve(modulePath), 'base64');
    return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${data}) }`;
  });
  const elements = images.map(({ name, svg }) => `<div id="${name}">${svg}</div>`);
  return `<style>${fontFaces.join('')} svg { display: block }</style>${elements.join('')}`;
}

async function exportMarkers(): Promise<void> {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');
  const browser = await chromium.launch({ executablePath });
  for (const scale of SCALES) {
    const page = await browser.newPage({ deviceScaleFactor: scale });
    await page.setContent(createPageHtml());
    const suffix = scale === 1 ? '' : `@${scale}x`;
    for (const { name } of images) {
      const path = `${OUTPUT_DIRECTORY}/${name}${suffix}.png`;
      await page.locator(`#${name} svg`).screenshot({ path, omitBackground: true });
    }
  }
  await browser.close();
}

void exportMarkers();
