export const consent = {
  title: 'Your data, your call',
  storage: {
    title: 'Store health data',
    description: 'Keeps your history in your account. When it is off you see live readings only.',
  },
  ai: {
    title: 'AI sleep insights',
    description:
      'Explains a night in plain language. Our server reads your questions, sleep and overnight vitals for that night and the 14 days before.',
    needsStorage: 'Turn on storage first.',
  },
  assurances: {
    neverSold: 'Never sold, shared or used for ads',
    cycleOnPhone: 'Cycle data stays on this phone',
    withdrawAnyTime: 'Withdraw or delete at any time',
  },
  saveFailed: 'Your choice wasn’t saved. Check your connection and try again.',
  accountUnreachable: 'Dawnring needs to reach your account once to load your privacy choices.',
};
