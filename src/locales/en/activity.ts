export const activity = {
  stepGoal: 'of {{goal}} steps',
  goal: 'of {{goal}}',
  headline: {
    remaining_one: '{{steps}} step to go',
    remaining_other: '{{steps}} steps to go',
    reached: 'Step goal reached',
    empty: 'No steps synced yet today',
  },
  startWorkout: 'Start workout',
  returnToWorkout: 'Return to workout',
  hourly: {
    title: 'Steps by hour',
    peak: 'Most at {{time}}',
    summary: 'Steps by hour today. The most active hour began at {{time}}, with {{steps}} steps.',
    empty: 'No hourly steps yet',
  },
  history: {
    title: 'History',
    perDay: 'a day',
    goalDays: 'Goal reached on {{reached}} of {{measured}} days',
    averageNote: 'The daily average leaves out today',
    totalSteps: 'Total steps',
    totalDistance: 'Distance',
    totalCalories: 'Active kcal',
  },
  workouts: {
    title: 'Workouts',
    empty: {
      title: 'Start your first workout',
      message: 'See your heart rate and zones live, and your route when you’re outdoors.',
    },
    unsaved: {
      title: 'Your first workout is under way',
      message: 'It appears here once you save it.',
    },
  },
};
