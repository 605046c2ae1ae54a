import { Dimensions } from 'react-native';

import { applyLanguage } from '../src/i18n/i18n';
import { typography } from '../src/theme/typography';

declare global {
  /** Lets an end-to-end test change the language and text size without leaving the screen. */
  var previewControls: ReturnType<typeof createPreviewControls>;
}

/** Returns CSS that multiplies the inline size of each text variant by `fontScale`, but no icon's. */
function buildFontScaleRules(fontScale: number): string {
  const buildRule = (property: string, size: number): string =>
    `[style*="${property}: ${size}px"]:not([style*="ionicons"]) {
      ${property}: ${size * fontScale}px !important;
    }`;
  return Object.values(typography)
    .flatMap(({ fontSize, lineHeight }) => [
      buildRule('font-size', fontSize),
      buildRule('line-height', lineHeight),
    ])
    .join('\n');
}

export function createPreviewControls() {
  const styleElement = document.head.appendChild(document.createElement('style'));
  let currentFontScale = 1;
  // The browser always reports a scale of 1. This listener runs before those of the components.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = currentFontScale;
  });

  return {
    /** Null returns to the browser's language. */
    setLanguage: applyLanguage,
    /** Acts as the phone's text size setting. */
    setFontScale(fontScale: number): void {
      currentFontScale = fontScale;
      styleElement.textContent = fontScale === 1 ? '' : buildFontScaleRules(fontScale);
      visualViewport?.dispatchEvent(new Event('resize'));
    },
  };
}
