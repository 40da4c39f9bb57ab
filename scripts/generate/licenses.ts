/** @file Writes the license notices of the app's direct and transitive production dependencies. */

import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { z } from 'zod';

const OUTPUT_PATH = 'src/app/pages/About/licenses.json';
const DIRECT_DEPENDENCY_SELECTOR = ':root > .prod:not(.workspace)';
/** Optional packages are omitted: they are build tools whose presence depends on the host. */
const DEPENDENCY_SELECTOR = `${DIRECT_DEPENDENCY_SELECTOR}, ${DIRECT_DEPENDENCY_SELECTOR} .prod:not(.optional)`;
const NOTICE_FILE_PATTERN = /^(licen[cs]e|copying|notice)(-\w+)?(\.(md|txt|bsd))?$/i;
const COPYRIGHT_LINE_PATTERN = /^\W*(Copyright (?!\[|\{)|\([cC]\) \d|©).*$/gm;

const packageSchema = z.object({
  name: z.string(),
  path: z.string(),
  license: z.string().catch(''),
});

function listDependencies(): z.infer<typeof packageSchema>[] {
  const output = execSync(`npm query "${DEPENDENCY_SELECTOR}"`, { maxBuffer: Infinity });
  const packages = z.array(packageSchema).parse(JSON.parse(output.toString()));
  const packagesByName = new Map(packages.map((dependency) => [dependency.name, dependency]));
  return [...packagesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

function readNotice(packagePath: string): string {
  return readdirSync(packagePath)
    .filter((fileName) => NOTICE_FILE_PATTERN.test(fileName))
    .map((fileName) => readFileSync(join(packagePath, fileName), 'utf8'))
    .join('\n\n');
}

/** Removes the line breaks inside paragraphs, so that the text wraps at a phone's width. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

// Most notices differ only in their copyright lines, so each distinct remainder is stored once.
const texts: string[] = [];
const libraries = listDependencies().map(({ name, path, license }) => {
  const notice = readNotice(path);
  const copyrightLines = notice.match(COPYRIGHT_LINE_PATTERN) ?? [];
  const text = unwrapParagraphs(notice.replace(COPYRIGHT_LINE_PATTERN, '\n'));
  if (!texts.includes(text)) texts.push(text);
  return {
    name,
    license,
    copyright: copyrightLines.map((line) => line.trim()).join('\n'),
    textIndex: texts.indexOf(text),
  };
});

const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
writeFileSync(OUTPUT_PATH, await format(JSON.stringify({ libraries, texts }), formatOptions));
console.log(JSON.stringify({ libraryCount: libraries.length, textCount: texts.length }));
