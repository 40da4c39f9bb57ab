import type { today as english } from '../en/today';

export const today: typeof english = {
  recovery: {
    bands: { high: '今天状态很好', moderate: '今天保持平稳节奏', low: '今天放轻松些' },
    positiveReasons: {
      sleepScore: '你睡得很好',
      restingHr: '静息心率较低',
      hrv: '心率变异性高于平时',
    },
    negativeReasons: {
      sleepScore: '睡眠不够理想',
      restingHr: '静息心率有所升高',
      hrv: '心率变异性低于平时',
      temperatureDeviation: '皮肤温度与平时不同',
    },
    sleepOnly: '夜间体征读数不足，本次得分仅依据睡眠。',
    noReason: '睡得还不错，夜间各项指标平稳。',
    oneReason: {
      positive: '{{first}}，夜间各项指标平稳。',
      negative: '{{first}}，其他方面没有明显变化。',
    },
    similarReasons: '{{first}}，{{second}}。',
    opposingReasons: '{{positive}}，但{{negative}}。',
    contributionsTitle: '得分构成',
    valueOutOfMax: '{{value}} 分（满分 100）',
    maxPoints: '/ {{maxPoints}}',
    valueAndUsual: '{{value}} · 平时 {{usual}}',
    valueFromUsual: '较平时 {{value}}',
    leftOut: '读数不足，未计入',
    total: '总分',
  },
  learning: {
    title: '正在了解你',
    message_one: '再记录 {{count}} 晚，就能看到恢复得分。',
    message_other: '再记录 {{count}} 晚，就能看到恢复得分。',
    dialLabel: '晚已记录',
  },
  noSleep: {
    title: '还没有新的睡眠记录',
    message: '请戴着戒指入睡。恢复得分和夜间体征都来自你的睡眠。',
  },
  syncing: { title: '正在读取戒指数据…', message: '会先同步昨晚和今天的数据。' },
  vitals: {
    names: {
      restingHr: '静息心率',
      hrv: '心率变异性',
      temperatureDeviation: '皮肤温度',
      stress: '压力',
    },
    aboveUsual: '比平时高 {{difference}}',
    belowUsual: '比平时低 {{difference}}',
    sameAsUsual: '与平时相同',
    versusBaseline: '较 14 天基线 {{percent}}%',
    usualRange: '平时 {{low}} 至 {{high}}',
    noReading: '还没有读数',
    stressLevels: { relaxed: '放松', moderate: '适中', high: '偏高' },
  },
  liveReadings: {
    title: '实时读数',
    waiting: '等待下一次读数',
  },
  activity: {
    title: '活动',
    stepGoal: '目标 {{goal}} 步',
    goal: '目标 {{goal}}',
  },
  bufferExpiry: {
    expiringTitle: '请尽快同步，以免丢失数据',
    expiringMessage_one: '戒指只能保存一周的数据。{{count}} 天后将开始清除未同步的读数。',
    expiringMessage_other: '戒指只能保存一周的数据。{{count}} 天后将开始清除未同步的读数。',
    expiredTitle: '戒指正在清除未同步的数据',
    expiredMessage: '它只能保存一周的数据。请将戒指靠近手机并同步，以保留其余数据。',
    action: '立即同步',
  },
};
