import type { activity as english } from '../en/activity';

export const activity: typeof english = {
  stepGoal: '目标 {{goal}} 步',
  goal: '/ {{goal}}',
  headline: {
    remaining_one: '距目标还差 {{steps}} 步',
    remaining_other: '距目标还差 {{steps}} 步',
    reached: '今天的步数目标已达成',
    empty: '今天还没有同步步数',
  },
  startWorkout: '开始运动',
  returnToWorkout: '返回运动',
  hourly: {
    title: '每小时步数',
    peak: '{{time}} 最多',
    summary: '今天的每小时步数。{{time}} 起的一小时最活跃，共 {{steps}} 步。',
    empty: '还没有每小时步数',
  },
  history: {
    title: '历史记录',
    perDay: '步/天',
    goalDays: '{{measured}} 天中有 {{reached}} 天达成目标',
    averageNote: '日均步数不含今天',
    totalSteps: '总步数',
    totalDistance: '总距离',
    totalCalories: '热量（千卡）',
  },
  workouts: {
    title: '运动记录',
    empty: {
      title: '开始你的第一次运动',
      message: '实时查看心率和心率区间，在户外还能记录路线。',
    },
    unsaved: { title: '第一次运动正在进行', message: '保存后会显示在这里。' },
  },
};
