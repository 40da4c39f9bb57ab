/** @file Replaces the browser's layout defaults for text with those of Yoga, the phones' layout engine. */

export function applyYogaDefaults(): void {
  const style = document.createElement('style');
  // Yoga neither shrinks text by default nor widens it to its longest word.
  style.textContent = `
    button { text-align: left; }
    span { flex-shrink: 0; min-width: 0; max-width: 100%; }`;
  document.head.append(style);
}
