import type { breathing as english } from '../en/breathing';

export const breathing: typeof english = {
  title: '呼吸监测',
  intro: {
    title: '你夜间的呼吸平稳吗？',
    message: '戴着戒指睡三晚，了解呼吸紊乱出现的频率。',
    pulse: { title: '通过脉搏估算', message: '呼吸紊乱时，脉搏会反复地先减慢、再加快。' },
    nights: { title: '任意三晚', message: '每晚需睡满 4 小时，不必连续。' },
    battery: { title: '睡前充好电', message: '一晚可能耗去戒指的大部分电量，手机也需放在附近。' },
    needsStorage: '呼吸监测需要开启存储，才能保存每晚的记录。',
  },
  start: '开始 3 晚监测',
  startAgain: '开始新的监测',
  support: {
    unsupportedModel: {
      title: '这款戒指无法监测呼吸',
      message: '此功能需要 Colmi R09 的详细脉搏信号。其他功能不受影响。',
    },
    probeFailed: {
      title: '戒指没有发送脉搏信号',
      message: '请戴上戒指后重新检测。部分固件版本没有这种信号。',
    },
    checkAgain: '重新检测',
    stillMissing: '仍然没有信号。请确认戒指已连接并戴在手指上。',
  },
  progress: {
    dialLabel: '晚有效，共 {{total}} 晚',
    title: '第 {{night}}/{{total}} 晚',
    status: {
      scheduled: '{{time}} 之后，你一休息就会自动开始记录。',
      stopped: '今晚的记录已停止。',
      monitoring: '将在你休息时监测至 {{time}}。现在可以锁屏。',
      disconnected: '已暂停，戒指重新连接后继续。',
      battery: '已暂停，戒指充好电并重新戴上后继续。',
      unavailable: '配对支持此功能的戒指后，监测将继续。',
    },
    startNight: '我现在要睡了',
    stopNight: '今晚停止记录',
  },
  checklist: {
    title: '睡前准备',
    ready: '已就绪',
    notReady: '需要处理',
    charge: {
      title: '给戒指充电',
      enough: '电量 {{level}}，今晚够用。',
      low: '电量 {{level}}，建议充到 {{target}} 以上。',
      unknown: '建议充到 {{target}} 以上。',
      recording: '电量 {{level}}，降至 {{reserve}} 时停止记录。',
    },
    phone: {
      title: '把手机放在附近',
      connected: '戒指在连接范围内。请把手机放在床边。',
      disconnected: '戒指未连接。请靠近手机并检查蓝牙。',
    },
    connection: {
      message: '保持蓝牙开启，不要在后台关闭 Dawnring。',
      on: '会显示一条静音通知。',
      off: '请开启，否则夜间记录可能中断。',
    },
  },
  nights: {
    title: '每晚记录',
    monitoring: '今晚',
    analyzedSoFar: '已获得{{duration}}的清晰信号',
    firstUpdate: '每记录 10 分钟更新一次',
    pending: '正在等待戒指的睡眠记录。请在醒来一小时后查看。',
    outcomes: {
      counted: '已计入 · 分析了{{duration}}',
      shortSleep: '未计入：睡眠不足 4 小时。',
      lowBattery: '未计入：戒指电量不足。请在睡前充电。',
      poorSignal: '未计入：清晰信号不足一小时。请戴紧戒指。',
      notRecorded: '未计入：记录不足一小时。请保持戒指连接。',
    },
  },
  cancel: {
    action: '提前结束监测',
    title: '结束本次监测？',
    message: '结束后不会生成结果。新的监测将从第 1 晚重新开始。',
    confirm: '结束监测',
  },
  result: {
    unit: '次/小时',
    perHour: '/时',
    summary_one: '{{count}} 次紊乱 · 分析了{{duration}}',
    summary_other: '{{count}} 次紊乱 · 分析了{{duration}}',
    scaleLabel: '{{band}}：每小时次数{{range}}',
    lowCoverage: {
      normal: '已分析的部分正常',
      title: '仅分析了 {{percent}} 的睡眠',
      message: '其余时间没有测量，实际的呼吸紊乱可能更频繁。',
    },
    adviceTitle: '结果说明',
    advice: {
      normal:
        '从脉搏来看，呼吸紊乱的迹象很少，但估算可能有遗漏。如果你鼾声很大或醒来仍感疲惫，请咨询专业医护人员。',
      mild: '从脉搏来看，有一些呼吸紊乱的迹象，估算也可能有遗漏。如果你打鼾、醒来仍感疲惫或再次得到这一结果，请咨询专业医护人员。',
      elevated: '从脉搏来看，呼吸紊乱的迹象较为频繁。建议咨询专业医护人员，做进一步检查。',
    },
  },
  bands: {
    normal: { name: '正常', range: '低于 5' },
    mild: { name: '轻度', range: '5 至 14.9' },
    elevated: { name: '偏高', range: '15 及以上' },
  },
  disclaimer: '这是根据脉搏得出的实验性估算，仅供日常健康参考，不构成诊断。Dawnring 不是医疗器械。',
  past: {
    title: '过往监测',
    empty: '已结束的监测会显示在这里。',
    result: '{{band}} · 每小时 {{rate}} 次',
    unfinished: '完成 {{done}}/{{total}} 晚后结束',
    noResult: '没有结果',
    noResultMessage: '需要三个有效夜晚才能得出结果。',
  },
  rate: {
    sectionTitle: '日常记录',
    title: '夜间呼吸频率',
    description: '在你通常的睡眠时段，每小时记录 2 分钟脉搏来估算，会消耗一些戒指电量。',
    openSettings: '打开呼吸监测',
    missing: {
      unsupportedModel: '呼吸频率需要 Colmi R09 的详细脉搏信号。',
      probeFailed: '戒指没有发送详细脉搏信号。请戴上戒指后重新检测。',
      turnedOff: '夜间呼吸频率已关闭。开启后即可获得今晚的估算。',
      poorSignal: '脉搏信号不够清晰。今晚请戴紧戒指。',
      notRecorded:
        '这一晚没有清晰的记录。请让戒指保持有电和连接，把手机放在床边，并让 Dawnring 保持运行。',
    },
  },
};
