/** @file The PDF's stylesheet. */

import { html } from './markup';

/**
 * A4 is 1122 px high on Android, where Chromium prints 0.75 pt per px, and 1052 px high on iOS, where
 * WebKit prints 0.8 (`PrintContext::minimumShrinkFactor`). The height of `.page` fits both.
 */
export const STYLESHEET = html`<style>
  @page {
    size: A4;
    margin: 0;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    --secondary: #5f5c75;
    --rule: #dedcec;
    --panel: #f4f3fb;
    color: #1c1a42;
    font:
      11px/15px -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  .page {
    display: flex;
    flex-direction: column;
    height: 1030px;
    padding: 40px 48px 0;
  }
  main {
    flex: 1;
    overflow: hidden;
  }
  .page + .page {
    page-break-before: always;
  }
  .row {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 12px;
  }
  header {
    display: flex;
    align-items: center;
    gap: 12px;
    padding-bottom: 12px;
    border-bottom: 2px solid #f2b705;
  }
  header > :last-child {
    margin-left: auto;
    text-align: right;
  }
  h1 {
    font-size: 20px;
    line-height: 24px;
    letter-spacing: -0.3px;
  }
  h2 {
    font-size: 14px;
    line-height: 18px;
    margin-bottom: 6px;
  }
  h3 {
    font-size: 12px;
  }
  section {
    margin-top: 13px;
  }
  strong {
    font-size: 16px;
    line-height: 22px;
  }
  small,
  footer,
  th {
    color: var(--secondary);
    font-size: 10px;
    font-weight: 400;
  }
  footer {
    padding-top: 8px;
    border-top: 1px solid var(--rule);
  }
  .nowrap {
    white-space: nowrap;
  }
  .panel {
    padding: 10px 14px;
    border-radius: 10px;
    background: var(--panel);
  }
  .charts {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 12px;
    margin-top: 2px;
  }
  figure {
    height: 202px;
    padding: 11px 14px;
    border: 1px solid var(--rule);
    border-radius: 10px;
  }
  figure svg {
    display: block;
    width: 100%;
    height: 136px;
    margin-top: 6px;
  }
  figure text {
    fill: var(--secondary);
    font-size: 9px;
  }
  .empty-chart {
    padding-top: 66px;
    color: var(--secondary);
    text-align: center;
  }
  .columns {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    gap: 12px;
  }
  .stage-bar {
    display: flex;
    gap: 2px;
    height: 10px;
    margin: 8px 0 6px;
    border-radius: 5px;
    overflow: hidden;
  }
  .swatch {
    display: inline-block;
    width: 8px;
    height: 8px;
    margin-right: 3px;
    border-radius: 2px;
  }
  .band {
    padding: 3px 10px;
    border: 1px solid var(--rule);
    border-radius: 8px;
    color: var(--secondary);
  }
  .band.selected {
    border-color: #1c1a42;
    background: #1c1a42;
    color: #fff;
  }
  .note {
    margin-top: 5px;
    color: var(--secondary);
    font-size: 10px;
    line-height: 14px;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    height: 20px;
    padding: 1px 0;
    border-bottom: 1px solid var(--rule);
    text-align: right;
  }
  tr > :first-child {
    width: 66%;
    text-align: left;
  }
  tr > :last-child {
    width: 7%;
  }
  .medication {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
    overflow: hidden;
    overflow-wrap: anywhere;
    font-size: 10.5px;
    line-height: 12px;
  }
  .tags {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 0 20px;
  }
  .tags .row {
    border-bottom: 1px solid var(--rule);
    line-height: 17px;
  }
  .tags bdi {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
</style>`;
