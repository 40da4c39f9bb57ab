import type { activity as english } from '../en/activity';

export const activity: typeof english = {
  stepGoal: '目标 {{goal}} 步',
  goal: '目标 {{goal}}',
  startWorkout: '开始运动',
  returnToWorkout: '返回运动',
  hourly: {
    title: '每小时步数',
    peak: '{{time}} 最多',
    summary: '今天的每小时步数。{{time}} 起的一小时最活跃，共 {{steps}} 步。',
    empty: '今天还没有同步步数',
  },
  history: {
    title: '历史记录',
    perDay: '步/天',
    goalDays: '{{measured}} 天中有 {{reached}} 天达成目标',
    totalSteps: '总步数',
    totalDistance: '总距离',
    totalCalories: '活动千卡',
  },
  workouts: {
    title: '运动记录',
    empty: {
      title: '开始你的第一次运动',
      message: '实时查看心率和心率区间，在户外还能记录路线。',
    },
  },
};
