import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import './font-scale.css';
import { simulatedDevice } from './simulated-device';

const TEXT_SELECTOR = '.phone :is([dir="auto"], [dir="auto"] span)';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
}

/**
 * Returns the props of the Text or TextInput that rendered `element`, then those of each enclosing Text.
 * They come from React's tree because react-native-web does not pass the scaling props to the DOM.
 */
function listTextProps(element: HTMLElement): TextProps[] {
  const textProps: TextProps[] = [];
  let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
  for (; fiber; fiber = fiber.return) {
    if (fiber.type === Text || fiber.type === TextInput) textProps.push(fiber.memoizedProps);
  }
  return textProps;
}

function scaleElement(element: HTMLElement, fontScale: number): void {
  const textProps = listTextProps(element);
  const { fontSize, lineHeight } = StyleSheet.flatten(textProps.map(({ style }) => style).reverse());
  if (fontSize === undefined) return;
  const isScalable = textProps.every((props) => props.allowFontScaling !== false);
  const maxScale = textProps.find((props) => props.maxFontSizeMultiplier)?.maxFontSizeMultiplier;
  const scale = isScalable ? Math.min(fontScale, maxScale ?? fontScale) : 1;
  element.toggleAttribute('data-font-scale', scale !== 1);
  element.style.setProperty('--scaled-font-size', `${fontSize * scale}px`);
  element.style.setProperty('--scaled-line-height', lineHeight ? `${lineHeight * scale}px` : 'normal');
}

function scaleAllText(): void {
  const { fontScale } = simulatedDevice.getState();
  document.querySelectorAll<HTMLElement>(TEXT_SELECTOR).forEach((text) => scaleElement(text, fontScale));
}

/** Applies the simulated phone's text size as React Native does. react-native-web fixes `fontScale` at 1. */
export function startFontScaling(): void {
  const observer = new MutationObserver(scaleAllText);

  // Registered before the app renders, so `useWindowDimensions` receives the changed object.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = simulatedDevice.getState().fontScale;
  });

  function applyFontScale(): void {
    window.visualViewport?.dispatchEvent(new Event('resize'));
    scaleAllText();
    if (simulatedDevice.getState().fontScale === 1) observer.disconnect();
    else observer.observe(document.body, { childList: true, subtree: true });
  }

  if (simulatedDevice.getState().fontScale !== 1) applyFontScale();
  simulatedDevice.subscribe((device, previous) => {
    if (device.fontScale !== previous.fontScale) applyFontScale();
  });
}
