export const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const sessionsByPage = new WeakMap();

/** Sets the screen size, and the safe-area insets of the notch and the home bar. */
export async function emulatePhone(page, { viewport, insets }) {
  if (!sessionsByPage.has(page)) sessionsByPage.set(page, await page.context().newCDPSession(page));
  await sessionsByPage.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

// Runs in the page. The preview reports the root font size to the app as `fontScale`.
function setRootFontSize(fontScale) {
  document.documentElement.style.fontSize = `${fontScale * 100}%`;
  visualViewport.dispatchEvent(new Event('resize'));
  return new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
}

// Runs in the page. react-native-web drops the props that limit scaling, so they are read from React.
function scaleTextElements(fontScale) {
  function getScaleLimit(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  document.adoptedStyleSheets = [];
  const styleSheet = new CSSStyleSheet();
  document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea').forEach((element, index) => {
    const scale = Math.min(fontScale, getScaleLimit(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = index;
    styleSheet.insertRule(`[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`);
  });
  document.adoptedStyleSheets = fontScale === 1 ? [] : [styleSheet];
}

/** Emulates the system text size for the text that is on the page now. */
export async function emulateFontScale(page, fontScale) {
  await page.evaluate(setRootFontSize, fontScale);
  await page.evaluate(scaleTextElements, fontScale);
}
