import type { metrics as english } from '../en/metrics';

export const metrics: typeof english = {
  howMeasured: '测量方式',
  howMeasuredFor: '测量方式：{{name}}',
  sourceHeading: '数据来源',
  limitsHeading: '请注意',
  average: '平均',
  lowest: '最低',
  highest: '最高',
  averageUnit: '{{unit}}（平均）',
  trend: '趋势',
  usualRange: '平时范围 · {{low}} 至 {{high}}',
  usualAverage: '平时均值 · {{low}} 至 {{high}}',
  usualRangeSentence: '根据此前 14 天的数据，你平时的范围是 {{low}} 至 {{high}}。',
  usualRangePending: '积累三天的读数后即可显示。',
  dayInProgress: '今日累计',
  usualTotal: '你平时全天能达到 {{usual}}。',
  unsupported: '你的戒指不支持此项测量',
  emptyTitle: '还没有读数',
  emptyMessage: '请日夜佩戴戒指，同步后这里就会显示数据。',
  emptyTrend: '这段时间没有数据',
  rangePositions: {
    usual: '在平时范围内',
    above: '高于平时范围',
    below: '低于平时范围',
  },
  learningRange: '正在了解你平时的水平',
  chartSummary: '{{name}}图表。最低 {{lowest}}，最高 {{highest}}，最新 {{latest}}。',
  emptyChartSummary: '{{name}}图表。暂无读数。',
  download: { downloading: '正在从你的账户下载…', offline: '联网后即可下载这些数据' },
  gapCauses: {
    'not-downloaded': '尚未下载',
    charging: '充电中',
    'no-readings': '没有读数',
    'not-stored': '开始记录之前',
    'not-synced': '尚未同步',
    expired: '未及时同步',
    'clock-change': '时间调整',
    'clock-reset': '戒指时钟已重置',
  },
  recovery: {
    name: '恢复得分',
    meaning: '你的身体恢复得如何，满分 100。',
    source:
      '昨晚的睡眠得分最多占 40 分。与此前 14 天相比，静息心率最多占 30 分，心率变异性和皮肤温度各最多占 15 分。缺少某一项时，它的分值由其余各项分摊。',
    limits: '这是 Dawnring 自己的估算，未经临床验证。如果与你的感受不符，请以感受为准。',
  },
  sleepScore: {
    name: '睡眠得分',
    meaning: '你睡了多久、睡得多好，满分 100。',
    source:
      '得分是六个项目的加权平均值。各项的满分标准是：睡足 8 小时、没有清醒时间、深睡 90 分钟、快速眼动睡眠 2 小时、20 分钟内入睡，以及平均连续睡 4 小时（醒来满 5 分钟才算中断）。不足三小时算作小睡，不计分。',
    limits: '得分依赖戒指对睡眠阶段的估算。戒指很少报告入睡用时，此时该项取其余五项的加权平均值。',
  },
  sleepStages: {
    name: '睡眠阶段',
    meaning: '你何时清醒，何时处于浅睡、深睡或快速眼动睡眠。',
    source: '戒指用厂商未公开的方法为每一分钟判定一个阶段。',
    limits:
      '戒指无法感知大脑活动，据我们所知这款戒指也未经睡眠实验室测试。入睡和醒来的时间比各阶段的占比更可信。',
  },
  overnightHr: {
    name: '心率',
    meaning: '睡眠期间的脉搏，通常在半夜前后降到低点。',
    source: '戒指每五分钟用光照射手指并测量一次脉搏。',
    limits: '戒指过松或手部发凉可能造成数据中断或个别异常读数。',
  },
  heartRate: {
    name: '心率',
    meaning: '心脏每分钟跳动的次数。',
    source: '戒指每五分钟用光照射手指并测量一次脉搏。即时测量持续 30 秒，并保存中位数。',
    limits:
      '两次读数之间的短暂峰值不会被记录。活动、戒指过松或手部发凉可能造成数据中断或个别异常读数。戒指无法检测心律不齐。',
  },
  restingHr: {
    name: '静息心率',
    meaning: '最平静时的心率。低于平时通常说明休息得不错。',
    source: '取主要睡眠期间心率最低的 30 分钟平均值。',
    limits: '晚餐过晚、饮酒、剧烈运动或身体不适都可能使它升高。它通常低于清醒时测得的静息脉搏。',
  },
  hrv: {
    name: '心率变异性',
    meaning: '心跳间隔的变化程度。高于平时通常说明休息得不错。',
    source: '戒指每小时报告一个数值。Dawnring 取主要睡眠期间的平均值，并与此前 14 天比较。',
    limits:
      '厂商未说明计算方法，同类戒指的数值波动无规律且范围很窄。请将它视为粗略估算，不要与其他设备比较。',
  },
  spo2: {
    name: '血氧',
    meaning: '对血液携氧量（SpO₂）的估算。',
    source: '戒指每小时用光估算一次，你也可以随时进行即时测量。',
    limits:
      '这类戒指几乎总是显示 96% 至 99%，可能漏掉真实的下降。每小时一次的读数无法反映呼吸暂停。如果感到呼吸困难，无论数值如何都请就医。',
  },
  breathingRate: {
    name: '呼吸频率（估算）',
    meaning: '对睡眠中每分钟呼吸次数的估算。',
    source:
      '戒指不提供这项数据。在你休息时，手机每小时最多记录两分钟脉搏信号，并从中找出呼吸节律。',
    limits:
      '手机需要整夜与戒指保持连接，错过的时段无法补回。这项估算尚未在这款戒指上与参考设备比对。',
  },
  temperature: {
    name: '皮肤温度',
    meaning: '手指皮肤的温度。',
    source: '戒指每 30 分钟测量一次。',
    limits: '它不是体温。戒指的数值范围很窄，请不要用它判断是否发烧。',
  },
  temperatureDeviation: {
    name: '夜间温度',
    meaning: '睡眠时皮肤温度比平时高或低多少。',
    source: '戒指每 30 分钟测量一次。Dawnring 取主要睡眠期间的平均值，并与此前 14 天比较。',
    limits: '室温偏高、饮酒或月经周期都可能带来变化。它不是体温，请不要用它判断是否发烧。',
  },
  stress: {
    name: '压力',
    meaning: '戒指对身体紧张程度的估算，范围 0 到 100。低于 30 为放松，60 及以上为偏高。',
    source: '戒指每 30 分钟报告一个数值，每日数值是它们的平均值。',
    limits: '厂商未说明计算方法。它无法区分焦虑与兴奋、咖啡或运动的影响。',
  },
  steps: {
    name: '步数',
    meaning: '从零点起你走过的步数。',
    source: '戒指根据手部动作计步。',
    limits: '推车时可能少计，做手部活动时可能多计。',
  },
  distance: {
    name: '距离',
    meaning: '从零点起步行和跑步的估算距离。',
    source: '戒指根据步数推算。',
    limits: '它不使用 GPS，不测量步幅，也不包含骑行。',
  },
  calories: {
    name: '活动热量',
    meaning: '从零点起活动消耗的估算热量。',
    source: '戒指用厂商自己的公式根据你的活动推算。',
    limits: '它只适合粗略比较不同日期，步数较少的运动可能不被计入。',
  },
};
