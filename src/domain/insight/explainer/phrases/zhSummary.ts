/** @file The Chinese sentences of a summary. */

import type { SummaryPhrases } from './Phrases';

// Markdown ends bold text after a sign such as % only if punctuation or a space follows it.
export const zhSummary: SummaryPhrases = {
  sentenceSeparator: '',
  units: {
    oneMinute: '1分钟',
    minutes: '{minutes}分钟',
    hours: '{hours}小时',
    hoursMinutes: '{hours}小时{minutes}分',
    points: '{value}分',
    percent: '{value}%',
    bpm: '{value}次/分',
    ms: '{value}毫秒',
    breathsPerMin: '{value}次/分',
  },
  verdicts: {
    excellent: [
      '这一晚睡得很好。',
      '一夜好眠。',
      '这一晚休息得很充分。',
      '睡得真不错。',
      '这一觉质量很高。',
    ],
    good: ['这一晚睡得不错。', '整体休息得挺好。', '这一觉质量不错。', '算得上一个好觉。'],
    fair: ['这一晚有好有坏。', '还可以，但有提升空间。', '这一觉睡得一般。'],
    low: ['这一晚没睡好。', '这一觉没休息好。', '这一晚睡得不太理想。'],
  },
  totals: [
    '你睡了**{asleep}**，得了**{score}**。',
    '睡眠得分为**{score}**，一共睡了**{asleep}**。',
    '戒指记录到**{asleep}**的睡眠，得分是**{score}**。',
    '总睡眠**{asleep}**，得了**{score}**。',
  ],
  findings: {
    asleep: {
      above: ['比平时**多睡了{difference}**。', '你通常睡{usual}，这次算是睡得久的。'],
      below: ['比平时**少睡了{difference}**。', '你通常能睡{usual}，这次**少了{difference}**。'],
    },
    onset: {
      above: [
        '你{value}才入睡，比往常**晚了{difference}**。',
        '入睡时间从平时的{usual}左右推迟到了**{value}**。',
      ],
      below: [
        '你{value}就睡着了，比往常**早了{difference}**。',
        '入睡时间从平时的{usual}左右提前到了**{value}**。',
      ],
    },
    deep: {
      above: ['深睡比平时**多了{difference}**。', '深睡是亮点，达到**{value}**，平时是{usual}。'],
      below: ['深睡比平时**少了{difference}**。', '深睡降到了**{value}**，平时有{usual}。'],
    },
    rem: {
      above: [
        '容易做梦的快速眼动期比往常**长了{difference}**。',
        '快速眼动睡眠从通常的{usual}增加到**{value}**。',
      ],
      below: [
        '容易做梦的快速眼动期比往常**短了{difference}**。',
        '快速眼动睡眠从通常的{usual}减少到**{value}**。',
      ],
    },
    awake: {
      above: [
        '夜里**清醒了{value}**，比以往多{difference}。',
        '睡得不如以往安稳，清醒时间共**{value}**。',
      ],
      below: [
        '夜里的清醒时间比以往**少了{difference}**。',
        '睡眠比以往连贯，醒着的时间**少了{difference}**。',
      ],
    },
    restingHr: {
      above: [
        '静息心率升到了**{value}**，你一般在{usual}左右。',
        '心脏没有完全放松下来，静息心率为**{value}**，平日是{usual}。',
      ],
      below: [
        '静息心率降到了**{value}**，你一般在{usual}左右。',
        '心跳格外平缓，静息心率为**{value}**，平日是{usual}。',
      ],
    },
    hrv: {
      above: [
        '心率变异性从平时的{usual}升至**{value}**，这往往说明恢复得不错。',
        '心率变异性为**{value}**，高于你平时的{usual}。',
      ],
      below: [
        '心率变异性从平时的{usual}降至**{value}**，身体可能还在恢复。',
        '心率变异性为**{value}**，低于你平时的{usual}。',
      ],
    },
    spo2: {
      above: ['平均血氧为**{value}**，高于近期的{usual}。'],
      below: ['平均血氧为**{value}**，低于近期的{usual}。'],
    },
    resp: {
      above: ['呼吸估算为**{value}**，比近期的{usual}快一些。'],
      below: ['呼吸估算为**{value}**，比近期的{usual}慢一些。'],
    },
    temp: {
      above: ['皮肤温度比最近几晚**高了{difference}**。'],
      below: ['皮肤温度比最近几晚**低了{difference}**。'],
    },
  },
  nothingUnusual: [
    '各项数据都和平时差不多。',
    '整体和最近几晚很接近。',
    '这与你近两周的水平相当。',
  ],
  noBaseline: '再记录几晚，我就能和你平时的情况作比较了。',
  strengths: [
    '深睡一共有{deep}。',
    '整晚有{efficiency}的时间处于睡眠状态。',
    '快速眼动睡眠一共有{rem}。',
  ],
  weakestComponents: {
    duration: ['扣分最多的是睡眠时长。', '多睡一会儿对得分帮助最大。'],
    efficiency: ['整晚只有{efficiency}的时间处于睡眠状态，这一项扣分最多。'],
    deep: ['深睡为{deep}，是扣分最多的一项。', '提升空间最大的是深睡，这次有{deep}。'],
    rem: ['快速眼动睡眠为{rem}，是扣分最多的一项。', '提升空间最大的是快速眼动睡眠，这次有{rem}。'],
    latency: ['入睡用了{latency}，这一项扣分最多。'],
    restfulness: ['扣分最多的是较长的夜醒。', '睡眠中断对得分影响最大。'],
  },
  suggestions: {
    keepRoutine: [
      '休息日也保持这个起床时间吧。',
      '白天晒晒太阳、活动一下，今晚更容易再睡个好觉。',
      '不用特别调整，保持现在的节奏就好。',
      '今晚照这个时间睡就好。',
      '这次的睡前安排值得保持。',
    ],
    score: ['尽量在固定的时间睡觉和起床，休息日也一样。'],
    stages: ['留出睡足一整晚的时间，各个阶段才都能睡够。'],
    duration: [
      '今晚试着早一点上床。',
      '现在就定好今晚的就寝时间，再设个提醒。',
      '白天犯困的话，小睡片刻比傍晚喝咖啡更好。',
    ],
    latency: ['今晚睡前早点调暗灯光、放下手机。', '起床后晒晒太阳，晚上更容易按时入睡。'],
    deep: [
      '适量运动有助于深睡，只是别太靠近就寝时间。',
      '想睡得更沉，咖啡和浓茶尽量在中午之前喝。',
    ],
    rem: [
      '快速眼动睡眠多在后半段，闹钟别定得过早。',
      '固定起床时间、晚上不喝酒，都有利于快速眼动睡眠。',
    ],
    awakenings: [
      '卧室凉爽、黑暗、安静，更容易一觉到天亮。',
      '临睡前少喝点水，可以减少夜醒。',
      '如果容易被声音或光线弄醒，可以试试耳塞或眼罩。',
    ],
    heartRate: [
      '晚饭早一点、清淡一点，心率更容易降下来。',
      '今天节奏放慢些，睡前留一段安静的时间。',
    ],
    hrv: ['今天更适合轻松活动，而不是高强度训练。', '睡前缓慢呼吸几分钟，有助于放松。'],
    spo2: ['看看戒指是否贴合，戴得太松会让血氧读数偏低。'],
    breathing: ['给卧室通通风，睡前安静放松一会儿。'],
    temperature: ['调整室温和被子，以微凉舒适为宜。'],
  },
};
