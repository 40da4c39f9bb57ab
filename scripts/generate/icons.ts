/** @file Draws the app icons and the splash image: a gold ring rising behind the hills. */

import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

import { createHillPaths, createSparklePath } from '../../src/app/components/sky/skyGeometry';
import { colors, skies, SKY_STOP_OFFSETS, stageColors } from '../../src/config/tokens';

const SIZE = 1024;
const CENTER = SIZE / 2;
/** Android masks an adaptive icon to its central two thirds. */
const ADAPTIVE_SCALE = 2 / 3;

function createGradient(
  id: string,
  stopColors: readonly string[],
  offsets: readonly number[],
): string {
  const stops = stopColors.map(
    (color, index) => `<stop offset="${offsets[index]}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

function createRing(scale: number, stroke: string): string {
  return `<circle cx="${CENTER}" cy="${CENTER}" r="${250 * scale}" fill="none" stroke="${stroke}" stroke-width="${88 * scale}"/>`;
}

function createScene(scale: number): string {
  const { stops, hills } = skies.dawn;
  const bottom = Math.ceil(CENTER + CENTER * scale);
  const hillWidth = 1.9 * SIZE * scale;
  const hillPaths = createHillPaths(hillWidth, bottom, 560 * scale);
  const sparklePaths = [
    createSparklePath(CENTER - 330 * scale, CENTER - 300 * scale, 36 * scale),
    createSparklePath(CENTER + 320 * scale, CENTER - 340 * scale, 24 * scale),
  ];
  return `
    ${createGradient('sky', stops, SKY_STOP_OFFSETS)}
    ${createGradient('ring', [colors.accentLight, colors.accent, colors.accentDeep], [0, 0.5, 1])}
    <radialGradient id="glow">
      <stop stop-color="${stageColors.awake}" stop-opacity="0.55"/>
      <stop offset="1" stop-color="${stageColors.awake}" stop-opacity="0"/>
    </radialGradient>
    <rect width="${SIZE}" height="${SIZE}" fill="${hills[2]}"/>
    <rect width="${SIZE}" height="${bottom - 200 * scale}" fill="url(#sky)"/>
    <circle cx="${CENTER}" cy="${CENTER}" r="${470 * scale}" fill="url(#glow)"/>
    <path d="${sparklePaths.join('')}" fill="${colors.text}"/>
    ${createRing(scale, 'url(#ring)')}
    <g transform="translate(${CENTER - hillWidth / 2})">
      ${hillPaths.map((path, index) => `<path d="${path}" fill="${hills[index]}"/>`).join('')}
    </g>`;
}

function writeImage(name: string, content: string, width = SIZE): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIZE} ${SIZE}">${content}</svg>`;
  writeFileSync(
    `assets/${name}.png`,
    new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render().asPng(),
  );
}

writeImage('icon', createScene(1));
writeImage('adaptive-icon', createScene(ADAPTIVE_SCALE));
writeImage('monochrome-icon', createRing(ADAPTIVE_SCALE, colors.text));
writeImage('notification-icon', createRing(1.5, colors.text), 96);
writeImage(
  'splash-icon',
  `<clipPath id="disc"><circle cx="${CENTER}" cy="${CENTER}" r="${CENTER}"/></clipPath>
   <g clip-path="url(#disc)">${createScene(1)}</g>`,
);
