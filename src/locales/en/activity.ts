export const activity = {
  stepGoal: 'of {{goal}} steps',
  goal: 'of {{goal}}',
  startWorkout: 'Start workout',
  returnToWorkout: 'Return to workout',
  hourly: {
    title: 'Steps by hour',
    peak: 'Most at {{time}}',
    summary: 'Steps by hour today. The most active hour began at {{time}}, with {{steps}} steps.',
    empty: 'No steps synced yet today',
  },
  history: {
    title: 'History',
    perDay: 'a day',
    goalDays: 'Goal reached on {{reached}} of {{measured}} days',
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
  },
};
