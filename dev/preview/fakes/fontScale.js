import { Dimensions } from 'react-native';

const DEFAULT_FONT_SIZE = 16;

function updateFontScale() {
  const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  Dimensions.get('window').fontScale = rootFontSize / DEFAULT_FONT_SIZE;
}

/** Reports the page's root font size as `fontScale`, which react-native-web otherwise fixes at 1. */
export function trackFontScale() {
  updateFontScale();
  Dimensions.addEventListener('change', updateFontScale);
}
