import type { heart as english } from '../en/heart';

export const heart: typeof english = {
  age: { now: '刚刚', minutes: '{{minutes}} 分钟前', hours: '{{hours}} 小时前' },
  restingRate: {
    title: '静息心率 {{value}}',
    usual: '睡眠期间测得，在平时范围内。',
    above: '睡眠期间测得，高于平时范围。',
    below: '睡眠期间测得，低于平时范围。',
    unknown: '睡眠期间测得。',
  },
  noRestingRate: { title: '还没有静息心率', message: '戒指会在你睡眠时测量。' },
  noRecentReading: '近期没有读数',
  chooseDay: '选择日期',
  trends: '趋势',
  spotCheck: {
    title: '即时测量',
    typeLabel: '测量项目',
    types: { hr: '心率', spo2: '血氧' },
    start: '开始',
    measureAgain: '再测一次',
    disclaimer: '仅用于日常健康管理，不是医疗器械。',
    idle: {
      title: '准备好就开始吧',
      message: '请坐好并放松手部，测量需要 30 秒。',
    },
    connecting: { title: '正在连接戒指', message: '请让戒指靠近手机。' },
    warmingUp: '准备中',
    warmUpMessages: {
      hr: '正在检测脉搏，第一个数值大约需要 20 秒。',
      spo2: '正在读取透过手指的光线，第一个数值大约需要 25 秒。',
    },
    secondsLeft_one: '还剩 {{count}} 秒',
    secondsLeft_other: '还剩 {{count}} 秒',
    almostDone: '请再稍等片刻',
    measuringMessage: '放松手部，正常呼吸。',
    results: {
      hr: '你的心率是 {{value}} 次/分',
      spo2: '你的血氧约为 {{value}}%',
    },
    saved: '已保存到测量记录。',
    notStored: '存储未开启，关闭应用后这条结果将被清除。',
    saveFailed: '这条结果未能保存。',
    previous: '上次测量',
    saveAgain: '重新保存',
    failures: {
      poorContact: {
        title: '请保持不动，并戴紧戒指',
        message: '传感器应贴住手指靠掌心的一侧。',
      },
      noReading: {
        title: '戒指没有测到读数',
        message: '请让手暖和一些，平放在桌上后重试。',
      },
      disconnected: {
        title: '戒指未连接',
        message: '请打开蓝牙，并让戒指靠近手机。',
      },
      sensorBusy: {
        title: '戒指正在进行其他测量',
        message: '请在运动或呼吸记录结束后重试。',
      },
      interrupted: {
        title: '测量已中断',
        message: '请在这 30 秒内保持 Dawnring 打开。',
      },
    },
  },
  history: {
    title: '测量记录',
    seeAll: '查看全部测量记录',
    emptyTitle: '还没有测量记录',
    emptyMessage: '30 秒即可测量心率或血氧。',
  },
};
