import type { storage as english } from '../en/storage';

export const storage: typeof english = {
  offline: { title: '当前离线', message: '数据已保存在手机上，联网后会上传。' },
  unreachable: {
    title: '无法连接你的账户',
    message: '数据已保存在手机上，Dawnring 会继续尝试上传。',
  },
  download: {
    title: '正在恢复历史记录',
    starting: '优先恢复最近几天',
    paused: '其余历史记录将在连接恢复后加载。',
    progress: '已恢复 {{downloadedCount}} 条，共 {{totalCount}} 条',
  },
  refused: {
    title_one: '{{count}} 项更改未上传',
    title_other: '{{count}} 项更改未上传',
    message: '账户拒绝了这次上传，其他数据不受影响。',
    dismiss: '知道了',
  },
  full: {
    title: '手机存储空间已满',
    message: '无法保存新数据，请清理空间。已保存的数据不受影响。',
  },
  withdrawalPending: {
    title: '等待删除',
    message: '这部手机已关闭存储。Dawnring 连上账户后会立即删除其中的数据。',
  },
  signOut: {
    title: '要退出登录吗？',
    message: '戒指会断开连接，提醒也会停止。已保存在这部手机上的数据会保留。',
    pendingUpload_one: '还有 {{count}} 项更改未存入账户，下次在这部手机上登录时会上传。',
    pendingUpload_other: '还有 {{count}} 项更改未存入账户，下次在这部手机上登录时会上传。',
    pendingDeletion: '账户中的数据尚未删除，下次在这部手机上登录时会继续删除。',
    confirmAnyway: '仍要退出',
  },
  uploadKinds: {
    account: '语言设置',
    consent: '同意选择',
    withdrawal: '删除健康数据的请求',
    aiSummary: 'AI 摘要请求',
    aiQuestion: 'AI 提问',
    profile: '个人资料与目标',
    ring: '戒指信息',
    samples: '戒指读数（按天）',
    spotChecks: '即时测量',
    sleepSessions: '睡眠',
    sleepCorrections: '睡眠修正',
    dailySummaries: '每日汇总',
    breathingStudies: '呼吸监测',
    workouts: '运动记录',
    workoutTracks: '运动路线与心率',
    medications: '药物',
    doseLogs: '服药记录',
    reminderSettings: '提醒设置',
    syncSettings: '健康应用同步设置',
    other: '其他记录',
  },
};
