export const insight = {
  explain: 'Explain my night',
  title: 'Your night, explained',
  progress: { summary: 'Reading your night…', answer: 'Looking that up…' },
  sources: { explainer: 'Built-in explainer', model: 'AI model · can make mistakes' },
  askedLabel: 'You asked: {{question}}',
  composer: {
    label: 'Ask about this night',
    send: 'Send',
    tooLong: 'Shorten your question to {{maxLength}} characters or fewer.',
  },
  suggestions: {
    awakenings: 'When did I wake up?',
    hrv: 'How was my HRV?',
    advice: 'What can I try tonight?',
    comparison: 'How does it compare with my usual?',
    deep: 'Did I get enough deep sleep?',
    score: 'What shaped my score?',
    heartRate: 'How was my heart rate?',
  },
  questionsLeft: '{{remainingCount}} of {{maxCount}} questions left',
  disclaimer: 'Wellness only, not medical advice',
  emergency: {
    footer: 'In an emergency, call your local emergency number',
    heading: 'Get help now',
    title: 'This could be an emergency',
    message: 'Call your local emergency number now. Don’t wait for an answer here.',
  },
  failures: {
    offline: {
      title: 'Needs a connection',
      message: 'You can ask about this night when you’re back online.',
    },
    timeout: {
      title: 'That took too long',
      message: 'Trying again doesn’t use an extra question.',
    },
    unknown: {
      title: 'No answer came back',
      message: 'Check your connection. Trying again doesn’t use an extra question.',
    },
    limitReached: {
      title: 'No questions left for this night',
      message: 'You can still ask about your other nights.',
    },
    consentOff: {
      title: 'AI sleep insights are off',
      message: 'You can turn them on in Privacy & data.',
    },
    nightMissing: {
      title: 'This night isn’t available',
      message: 'It may have been deleted or shortened to a nap. Go back and pick a night.',
    },
  },
  facts: {
    title: 'What was used',
    introduction:
      'Only these facts and this conversation are used. Never your name, location, medications or cycle data.',
    baseline: 'Earlier nights compared',
    usual: 'Usually {{value}}',
    awakenings: 'Wake-ups',
    light: 'Light sleep',
    awake: 'Time awake',
    avgHr: 'Average heart rate',
    lowestHr: 'Lowest heart rate',
  },
  report: {
    action: 'Report this answer',
    message: 'A copy of the answer is saved in your account for us to review.',
    reasons: {
      inaccurate: 'It doesn’t match my data',
      harmful: 'It could be harmful',
      offensive: 'It’s offensive',
      unhelpful: 'It doesn’t answer my question',
    },
    send: 'Send report',
    saved: 'Thanks. Your report is saved.',
    reported: 'Reported',
  },
};
