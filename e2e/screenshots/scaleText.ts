/** Runs in the page, so it can use nothing from this module. */
function scaleTextElements(fontScale) {
  // react-native-web keeps these props out of the DOM, so they are read from the component.
  function getMaxFontScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = fiberKey && element[fiberKey]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false || props.adjustsFontSizeToFit) return 1;
      if (props.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  // Nested text inherits its size, so every size is read before the first is written.
  const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] *');
  const measurements = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });

  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/**
 * Emulates the system's text size on the text that is rendered now. react-native-web has no such
 * setting: `useWindowDimensions().fontScale` stays 1, and layouts that read it don't adapt.
 */
export function scaleText(page, fontScale) {
  return page.evaluate(scaleTextElements, fontScale);
}
