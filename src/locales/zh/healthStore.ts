import type { healthStore as english } from '../en/healthStore';

export const healthStore: typeof english = {
  names: { appleHealth: 'Apple 健康', healthConnect: 'Health Connect' },
  master: { title: '与 {{store}} 同步', subtitle: '仅同步你开启的类型' },
  exportSection: '保存到 {{store}}',
  importSection: '从 {{store}} 读取',
  open: '打开 {{store}}',
  types: {
    steps: '步数',
    distance: '距离',
    calories: '活动热量',
    hr: '心率',
    restingHr: '静息心率',
    spo2: '血氧',
    sleep: '睡眠',
    workouts: '运动',
    height: '身高',
    weight: '体重',
    period: '经期记录',
  },
  hints: {
    body: '填入你的个人资料',
    bodyImported: '最近记录：{{date}}',
    bodyMissing: '未找到记录。你可以在个人资料中填写。',
    period: '只填入空白日期，仅保存在这部手机上',
  },
  permission: {
    denied: '未获得访问权限。你可以在 {{store}} 中允许访问。',
    revoked: '访问权限已在 {{store}} 中被移除，因此已停止同步。',
    unrequested: '开启后也可在这部手机上使用',
    keepOff: '保持关闭',
  },
  status: {
    exported: '上次导出',
    exportedAt: '{{date}} {{time}}',
    running: '正在导出…',
    never: '尚未导出任何数据',
    failed: '上次导出未完成',
    failedMessage: '数据不会丢失，下次戒指同步后会继续导出。',
    needsStorage: '开启存储后才能导出',
    needsStorageMessage: '未开启时，Dawnring 没有可导出的历史记录。读取不受影响。',
  },
  unavailable: {
    title: '{{store}} 不可用',
    message: '这部手机不支持该功能，但你仍可将数据导出为文件。',
  },
  updateRequired: {
    title: '{{store}} 需要更新',
    message: '请在 Google Play 中安装或更新，然后返回这里。',
    action: '打开 Google Play',
  },
  note: '首次导出包含最近 {{dayCount}} 天的数据。关闭某一类型后，{{store}} 中已有的数据会保留。戒指未说明心率变异性的计算方法，因此不导出该数据。',
};
