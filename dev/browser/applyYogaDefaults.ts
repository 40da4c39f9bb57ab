/** @file Replaces the browser's layout defaults for text with those of Yoga, the phones' layout engine. */

export function applyYogaDefaults(): void {
  const style = document.createElement('style');
  // Yoga neither shrinks text by default nor widens it to its longest word, and nested text
  // does not enlarge its line.
  style.textContent = `
    button { text-align: left; }
    span { flex-shrink: 0; min-width: 0; max-width: 100%; }
    .is_Text .is_Text { line-height: 0 !important; }`;
  document.head.append(style);
}
