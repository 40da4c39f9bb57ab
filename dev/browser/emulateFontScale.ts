/** @file Emulates the system text size. React Native Web reports `fontScale` 1 and scales no text. */

import { Dimensions } from 'react-native';

type Fiber = {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
};

/** The prop never reaches the DOM, so it is read from the components that rendered `element`. */
function getMaxFontScale(element: Element): number {
  const fibers = Object.entries(element) as [string, Fiber][];
  let fiber = fibers.find(([key]) => key.startsWith('__reactFiber'))?.[1].return;
  for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
    const maxFontScale = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (maxFontScale) return maxFontScale;
  }
  return 1;
}

function scaleTextElements(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>('span, input, textarea')];
  for (const element of elements) element.removeAttribute('data-scaled');
  const baseStyles = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of baseStyles) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    if (scale === 1) continue;
    element.setAttribute('data-scaled', '');
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--line-height', `calc(${lineHeight} * ${scale})`);
  }
}

/** Returns the setter of the text size, where 2 is 200%. Call it before the first render. */
export function emulateFontScale(): (fontScale: number) => void {
  let currentScale = 1;
  const style = document.createElement('style');
  style.textContent =
    '[data-scaled] { font-size: var(--font-size) !important; line-height: var(--line-height) !important; }';
  document.head.append(style);
  // This listener is the first, so those of `useWindowDimensions` receive the changed object.
  Dimensions.addEventListener('change', () => (Dimensions.get('window').fontScale = currentScale));
  const observer = new MutationObserver(() => scaleTextElements(currentScale));

  return (fontScale) => {
    if (fontScale === currentScale) return;
    currentScale = fontScale;
    if (fontScale === 1) observer.disconnect();
    else observer.observe(document.body, { childList: true, subtree: true });
    scaleTextElements(fontScale);
    visualViewport?.dispatchEvent(new Event('resize'));
  };
}
