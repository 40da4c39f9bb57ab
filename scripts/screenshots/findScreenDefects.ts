/** @file Finds inaccessible controls and unreadable text in the front screen or sheet. */

import type { Page } from '@playwright/test';

import { sizes } from '../../src/config/tokens';
import * as en from '../../src/locales/en';

function findControlDefects(root: Element, minTargetSize: number): string[] {
  const controls = root.querySelectorAll<HTMLElement>('[tabindex="0"], button, input, textarea');
  return [...controls].flatMap((control) => {
    if (!control.checkVisibility() || control.closest('[aria-hidden="true"]')) return [];
    const name = control.ariaLabel ?? control.innerText;
    const { offsetWidth: width, offsetHeight: height } = control;
    const defects = [];
    if (!control.matches('[role], button, input, textarea')) defects.push('has no role');
    if (!/[\p{L}\p{N}]/u.test(name)) defects.push('has no accessible name');
    if (Math.min(width, height) < minTargetSize) defects.push(`measures ${width}×${height}`);
    return defects.map((defect) => `control "${name}" ${defect}`);
  });
}

function findTextDefects(root: Element, namespaces: string[]): string[] {
  const untranslatedPattern = new RegExp(`\\{\\{|\\b(${namespaces.join('|')})\\.[a-z]\\w+`);

  function selectText(node: Text, start = 0, end = node.length): Range {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  function isClipped(node: Text): boolean {
    const text = selectText(node, 0, node.data.trimEnd().length).getBoundingClientRect();
    const { fontSize, position } = getComputedStyle(node.parentElement ?? root);
    // A glyph's box exceeds a tight line height, and a space hangs at the end of a wrapped line.
    const tolerance = parseFloat(fontSize) * 0.3;
    const container = node.parentElement?.closest('div, button');
    const isInFlow = position !== 'absolute';
    for (let parent = node.parentElement; parent; parent = parent.parentElement) {
      // The labels of a map pan out of its frame.
      if (parent.role === 'img') return false;
      const { overflowX, overflowY } = getComputedStyle(parent);
      const box = parent.getBoundingClientRect();
      const hiddenWidth = Math.max(box.left - text.left, text.right - box.right);
      const hiddenHeight = Math.max(box.top - text.top, text.bottom - box.bottom);
      const limitsWidth = overflowX === 'hidden' || (isInFlow && parent === container);
      if (limitsWidth && hiddenWidth > tolerance) return true;
      if (overflowY === 'hidden' && hiddenHeight > tolerance) return true;
      if (overflowX === 'auto' || overflowY === 'auto') return false;
    }
    return text.left < -tolerance || text.right > innerWidth + tolerance;
  }

  function hasSplitWord(node: Text): boolean {
    // An email address or a package name has no break opportunity and no length limit.
    if (node.data.includes('@')) return false;
    return [...node.data.matchAll(/\d[\d.,:]*\d|\p{Script=Latin}+/gu)].some(
      ({ 0: word, index }) =>
        selectText(node, index, index + word.length).getClientRects().length > 1,
    );
  }

  const defects = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    if (!node.data.trim() || !node.parentElement?.checkVisibility()) continue;
    if (untranslatedPattern.test(node.data)) defects.push(`text "${node.data}" is untranslated`);
    if (isClipped(node)) defects.push(`text "${node.data}" is clipped`);
    if (hasSplitWord(node)) defects.push(`text "${node.data}" wraps inside a word`);
  }
  return defects;
}

/** Returns one description for each distinct defect. The two finders run in the page. */
export async function findScreenDefects(page: Page): Promise<string[]> {
  const root = page.locator('body, [aria-modal="true"]').last();
  const controlDefects = await root.evaluate(findControlDefects, sizes.touchTarget);
  const textDefects = await root.evaluate(findTextDefects, Object.keys(en));
  return [...new Set([...controlDefects, ...textDefects])];
}
