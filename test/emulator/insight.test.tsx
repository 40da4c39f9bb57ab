import { TamaguiProvider } from '@tamagui/core';
import { act, render, screen } from '@testing-library/react-native';

import { AnswerText } from '../../src/app/pages/Insight/AnswerText';
import { designSystem } from '../../src/config/tamagui';
import { interceptRequests } from '../support/accountPhones';
import { listUserDocuments } from '../support/firestore';
import { fillField, openScreen, pressControl, renderApp } from '../support/renderApp';
import { createSleepRecord } from '../support/sleep';

const NIGHT_ID = '2027-01-07T22:00';
const FIELD_LABEL = 'Ask about this night';

async function renderChat({ questionCount = 0 } = {}) {
  const app = await renderApp({
    consent: { storeHealthData: true, aiInsights: true },
    async prepare({ userServices: { history, insight } }) {
      await history.importRingHistory({
        samples: [],
        sleepRecords: [createSleepRecord('2027-01-07T23:00+01:00')],
      });
      for (let index = 0; index < questionCount; index += 1) {
        await insight.askQuestion({
          sleepSessionId: NIGHT_ID,
          question: 'HRV?',
          requestId: `request-${index}`,
        });
      }
    },
  });
  await openScreen('Insight', { sleepSessionId: NIGHT_ID });
  await screen.findByRole('button', { name: 'What was used' });
  return app;
}

async function sendQuestion(question) {
  await fillField(FIELD_LABEL, question);
  await pressControl('Send');
}

/** The first call of `aiInsight` never completes. Resolves to the request ids of all calls. */
async function sendQuestionUntilTimeout({ controls }, question) {
  const requestIds = [];
  const firstCall = Promise.withResolvers();
  interceptRequests(({ url, body }, sendRequest) => {
    if (!url.endsWith('/aiInsight')) return sendRequest();
    requestIds.push(JSON.parse(body).data.requestId);
    return requestIds.length === 1
      ? new Promise((_resolve, reject) => firstCall.resolve(reject))
      : sendRequest();
  });
  await sendQuestion(question);
  await act(async () => {
    const abortCall = await firstCall.promise;
    await controls.clock.advance(30_000);
    abortCall(new Error('request aborted after its timeout'));
  });
  await screen.findByText('That took too long');
  return requestIds;
}

it('answers a suggested question about awakenings with a hypnogram', async () => {
  await renderChat();

  await pressControl('When did I wake up?');

  expect(await screen.findByText('03:00')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Sleep stages from 23:00 to 06:00' })).toBeOnTheScreen();
});

it('lists the facts that were used', async () => {
  await renderChat();

  await pressControl('What was used');

  expect(await screen.findByText('3h 50m')).toBeOnTheScreen();
});

it('keeps the typed question after a timeout', async () => {
  await sendQuestionUntilTimeout(await renderChat(), 'How was my REM?');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('How was my REM?');
});

it('clears the typed question when its answer arrives after the timeout', async () => {
  const app = await renderChat();
  const question = 'How was my REM?';
  const [requestId] = await sendQuestionUntilTimeout(app, question);

  await act(() =>
    app.userServices.insight.askQuestion({ sleepSessionId: NIGHT_ID, question, requestId }),
  );

  await screen.findByText(/^9 of 10 questions left/);
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
});

it('shows where to turn in an emergency although no question can be sent', async () => {
  const { controls } = await renderChat();

  await act(() => controls.setOnline(false));

  expect(screen.getByText('In an emergency, call your local emergency number')).toBeOnTheScreen();
});

it('repeats the request id on "Try again"', async () => {
  const requestIds = await sendQuestionUntilTimeout(await renderChat(), 'How was my REM?');

  await pressControl('Try again');

  await screen.findByText(/^9 of 10 questions left/);
  expect(requestIds).toEqual([requestIds[0], requestIds[0]]);
});

it('directs to emergency help although the request fails', async () => {
  await sendQuestionUntilTimeout(await renderChat(), 'My chest hurts');

  expect(screen.getByText('This could be an emergency')).toBeOnTheScreen();
});

it('does not send an oversized question', async () => {
  await renderChat();

  await fillField(FIELD_LABEL, 'a'.repeat(501));

  expect(screen.getByText('Shorten your question to 500 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('disables the composer after the tenth answer', async () => {
  await renderChat({ questionCount: 9 });

  await sendQuestion('Why?');

  await screen.findByText('No questions left for this night');
  expect(screen.getByLabelText(FIELD_LABEL)).toBeDisabled();
});

it('uploads a report of an answer', async () => {
  const { userServices } = await renderChat();

  await pressControl('Report this answer');
  await pressControl('It could be harmful', 'radio');
  await pressControl('Send report');

  await screen.findByText('Reported');
  await act(() => userServices.accountSync.syncNow());
  const documents = await act(() => listUserDocuments(userServices.user.id));
  expect(documents.filter(({ path }) => path.includes('/insightReports/'))).toMatchObject([
    { data: { reason: 'harmful', source: 'explainer', text: expect.stringMatching(/6h\s50m/) } },
  ]);
});

it('renders Markdown images, links and HTML as plain text', async () => {
  const markdown = '![chart](chart.png) [details](details.html) <b>bold</b>';

  await render(
    <TamaguiProvider config={designSystem} defaultTheme="dark">
      <AnswerText markdown={markdown} />
    </TamaguiProvider>,
  );

  expect(screen.getByText(markdown)).toBeOnTheScreen();
});
