/** @file A template tag that escapes every interpolated string, so that text cannot become markup. */

import { escapeHtml } from '../../../../utils/html';

export type Markup = { readonly source: string };

type Content = Markup | readonly Markup[] | string | number | null;

function serializeContent(content: Content): string {
  if (content === null) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'source' in content ? content.source : content.map(serializeContent).join('');
}

/**
 * Prettier formats a template as HTML only if its tag is named `html`.
 * An interpolated attribute value must be in quotes.
 */
export function html(strings: TemplateStringsArray, ...contents: Content[]): Markup {
  return {
    source: strings.map((text, index) => text + serializeContent(contents[index] ?? null)).join(''),
  };
}
