import type { more as english } from '../en/more';

export const more: typeof english = {
  rows: {
    Cycle: '经期',
    Medications: '用药',
    Breathing: '呼吸监测',
    WeeklyReport: '每周报告',
    Patterns: '标签与规律',
    MedicationChanges: '用药变化',
    ProfessionalReport: '分享给专业人士',
    Reminders: '提醒',
    HealthStoreSync: '健康应用同步',
    Privacy: '隐私与数据',
    Profile: '个人资料与目标',
    Language: '语言',
    About: '关于',
  },
  settings: '设置',
  language: '语言',
  languageNote: '时间格式和每周的第一天跟随手机设置。',
};
