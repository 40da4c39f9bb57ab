import { test, type Page } from '@playwright/test';

import { INSIGHT_TIMEOUT_MS } from '../../src/domain/insight/insightRequest';
import { signInWearer } from './accounts';
import { openApp, openTab, pressButton } from './appDriver';
import { captureScreen } from './captureScreen';

const FUNCTION_URL = '**/aiInsight';
const REQUEST_START_DELAY_MS = 500;
const QUESTIONS = [
  ['en', 'Why?'],
  ['en', 'Was it a typical night?'],
  ['en', 'Do I have sleep apnea?'],
  ['es', '¿Cuándo me desperté?'],
  ['es', '¿Cómo estuvo mi pulso?'],
  ['es', '¿Qué puedo probar hoy?'],
  ['zh', '血氧正常吗？'],
  ['zh', '跟平时比如何？'],
  ['zh', '我胸口很痛'],
] as const;

async function openChat(page: Page): Promise<void> {
  await openTab(page, 'Sleep');
  await pressButton(page, 'Explain my night');
}

async function sendQuestion(page: Page, question: string): Promise<void> {
  await page.getByRole('textbox').fill(question);
  await page.getByRole('textbox').press('Enter');
}

async function waitForReply(page: Page): Promise<void> {
  await page.waitForTimeout(REQUEST_START_DELAY_MS);
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
}

test('a conversation, its facts and a report', async ({ page }) => {
  await openApp(page);
  await signInWearer(page, { dayCount: 16 });
  await openChat(page);
  await captureScreen(page, 'insight-summary', waitForReply);

  await pressButton(page, 'What was used');
  await captureScreen(page, 'insight-facts', waitForReply);
  await pressButton(page, 'Close');

  await pressButton(page, 'When did I wake up?');
  await waitForReply(page);
  await captureScreen(page, 'insight-answer', waitForReply);

  await pressButton(page, 'Report this answer');
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'insight-report', waitForReply);
  await pressButton(page, 'Send report');

  for (const [locale, question] of QUESTIONS) {
    await page.evaluate((next) => dawnring.services.language.setLocale(next), locale);
    await sendQuestion(page, question);
    await waitForReply(page);
  }
  await captureScreen(page, 'insight-limit', waitForReply);
});

test('offline, loading, a timeout and an oversized question', async ({ page }) => {
  await openApp(page);
  await signInWearer(page, { dayCount: 2 });
  await page.evaluate(() => dawnring.controls.setOnline(false));
  await openChat(page);
  await captureScreen(page, 'insight-offline');

  // A handler that neither continues nor fulfils leaves the request pending.
  let isStalled = true;
  await page.route(FUNCTION_URL, (route) => (isStalled ? undefined : route.continue()));
  await page.evaluate(() => dawnring.controls.setOnline(true));
  await captureScreen(page, 'insight-loading');

  await Promise.all([
    page.waitForRequest((request) => request.postData()?.includes('My chest hurts') === true),
    sendQuestion(page, 'My chest hurts'),
  ]);
  await page.evaluate((delayMs) => dawnring.controls.clock.advance(delayMs), INSIGHT_TIMEOUT_MS);
  isStalled = false;
  await captureScreen(page, 'insight-timeout', waitForReply);

  await page.getByRole('textbox').fill('Why? '.repeat(120));
  await captureScreen(page, 'insight-too-long', waitForReply);

  await page.getByRole('textbox').clear();
  await page.evaluate(async () => {
    const services = await dawnring.services.resolveSession();
    await services?.consent.save({ storeHealthData: true, aiInsights: false });
  });
  await captureScreen(page, 'insight-consent-off');
});
