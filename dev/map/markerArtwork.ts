/** The markers as SVG. The preview shows them inline; `npm run export-markers` saves them as PNG. */
import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import type { CountBadge, DotIcon, PinIcon } from '../../src/domain/map/overlays';
import { MARKER_SIZES } from '../../src/platform/map/markerLayout';
import { lightColors as colors } from '../../src/theme/colors';

export const ICON_FONT_FAMILY = 'ionicons';
export const BADGE_FONT_FAMILY = 'Sora_700Bold';

const PINS: Record<PinIcon, { color: string; glyph: keyof typeof glyphMap }> = {
  flight: { color: colors.flight, glyph: 'airplane' },
  hotel: { color: colors.hotel, glyph: 'bed' },
  car: { color: colors.car, glyph: 'key' },
  taxi: { color: colors.taxi, glyph: 'car' },
  suggestion: { color: colors.warning, glyph: 'star' },
};

const SHADOW = `filter: drop-shadow(0 1px 2px ${colors.textPrimary}59)`;

function wrapPinContent(content: string, isSelected: boolean): string {
  const { width, height } = isSelected ? MARKER_SIZES.selectedPin : MARKER_SIZES.pin;
  const viewBox = `0 0 ${MARKER_SIZES.pin.width} ${MARKER_SIZES.pin.height}`;
  return `<svg width="${width}" height="${height}" viewBox="${viewBox}" text-anchor="middle">${content}</svg>`;
}

export function drawPin(icon: PinIcon, isSelected: boolean): string {
  const { color, glyph } = PINS[icon];
  return wrapPinContent(
    `<g fill="${colors.surface}" style="${SHADOW}">
      <circle cx="26" cy="25" r="18" /><path d="M20 41h12l-5.2 7.6a1 1 0 0 1-1.6 0z" />
    </g>
    <circle cx="26" cy="25" r="15" fill="${color}" />
    <text x="26" y="25" dominant-baseline="central" font-family="${ICON_FONT_FAMILY}"
      font-size="17" fill="${colors.surface}">&#${glyphMap[glyph]};</text>`,
    isSelected,
  );
}

export function drawBadge(badge: CountBadge, isSelected: boolean): string {
  return wrapPinContent(
    `<circle cx="41" cy="11" r="9" fill="${colors.textPrimary}" stroke="${colors.surface}" stroke-width="2" />
    <text x="41" y="14.5" font-family="${BADGE_FONT_FAMILY}" font-size="10"
      fill="${colors.surface}">${badge === 'many' ? '9+' : badge}</text>`,
    isSelected,
  );
}

export function drawDot(icon: DotIcon): string {
  const { width, height } = MARKER_SIZES.dot;
  const isUser = icon === 'user';
  return `<svg width="${width}" height="${height}" viewBox="-22 -22 44 44">
    ${isUser ? `<circle r="20" fill="${colors.userLocation}" opacity="0.2" />` : ''}
    <circle r="9.5" fill="${colors.surface}" style="${SHADOW}" />
    <circle r="6.5" fill="${isUser ? colors.userLocation : colors.textPrimary}" />
  </svg>`;
}
