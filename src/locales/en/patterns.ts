export const patterns = {
  title: 'Tags and patterns',
  tags: {
    alcohol: 'Alcohol',
    lateCaffeine: 'Late caffeine',
    lateMeal: 'Late meal',
    lateWorkout: 'Late workout',
    travel: 'Travel',
    illness: 'Illness',
  },
  nightCount_one: '{{count}} night',
  nightCount_other: '{{count}} nights',
  tagThisEvening: 'Tag this evening',
  tagLastEvening: 'Tag yesterday evening',
  tagEveningBefore: 'Tag the evening before',
  noTags: 'No tags',
  sheet: {
    title: 'Evening of {{date}}',
    message: 'Tap everything that applies. It saves right away.',
    newTag: 'New tag',
    editTags: 'Edit tags',
    ownTags: 'Your own tags',
    name: 'Tag name',
    nameError: 'Enter a name of 1 to {{maxLength}} characters.',
    add: 'Add tag',
    limit: 'You can keep {{maxCount}} tags of your own. Remove one to add another.',
    remove: 'Remove {{name}}',
    removeMessage: '“{{name}}” will disappear from every night, along with its pattern.',
    confirmRemove: 'Remove tag',
  },
  empty: {
    title: 'See what goes with your nights',
    message:
      'Tag your evenings. After {{nightCount}} nights with the same tag, Dawnring compares them with your other nights.',
  },
  dial_one: 'clear pattern',
  dial_other: 'clear patterns',
  foundTitle: 'Your nights show a pattern',
  noPattern: 'No clear pattern yet',
  intro: 'Tagged nights against your other nights, over the last {{dayCount}} days.',
  clearPattern: 'Clear pattern',
  clearMessage: 'These nights go with {{differences}}.',
  differences: {
    sleepScore: { higher: 'a higher sleep score', lower: 'a lower sleep score' },
    restingHr: { higher: 'a higher resting heart rate', lower: 'a lower resting heart rate' },
    hrv: { higher: 'higher HRV', lower: 'lower HRV' },
  },
  listEnd: '{{items}} and {{lastItem}}',
  advice: {
    fewTaggedNights_one:
      'It takes {{count}} more night with this tag. Keep tagging, and wear your ring to bed.',
    fewTaggedNights_other:
      'It takes {{count}} more nights with this tag. Keep tagging, and wear your ring to bed.',
    fewUntaggedNights_one: 'It takes {{count}} more night without this tag to compare with.',
    fewUntaggedNights_other: 'It takes {{count}} more nights without this tag to compare with.',
    confounded:
      'This tag covers only weekends or one long stretch. A mix of nights with and without it would help.',
    unclear: 'These differences could be chance. More nights with and without this tag would help.',
  },
  metrics: { sleepScore: 'Sleep score', restingHr: 'Resting HR', hrv: 'HRV' },
  interval: '{{low}} to {{high}}',
  effectSummary: '{{name}}: {{difference}}, plausible range {{interval}}. {{verdict}}',
  legend: { difference: 'Difference', interval: 'Plausible range', zero: 'No difference' },
  method: {
    title: 'How patterns are found',
    comparison:
      'Each tagged night is compared with the nights within a week of it, allowing for weekends. A slow change in your fitness or the season doesn’t count, nor do nights from before you started tagging.',
    evidence:
      'A pattern is clear only when its whole range is on one side of “no difference”. The ranges widen as you use more tags, so that chance rarely looks like a pattern.',
    limits:
      'A pattern shows what goes together, not what causes what. Tags that you often use together share their patterns.',
  },
};
