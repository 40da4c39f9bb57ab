/** @file Aligns text in pressables as a phone does. The browser centres the content of a `<button>`. */

export function resetButtonAlignment(): void {
  const style = document.createElement('style');
  style.textContent = 'button { text-align: left; }';
  document.head.append(style);
}
