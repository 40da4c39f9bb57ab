import type { battery as english } from '../en/battery';

export const battery: typeof english = {
  learning: '佩戴一天后显示续航预测',
  charging: '正在充电',
  empty: '请立即充电',
  lastSeen: '上次电量 {{percent}}',
  left: {
    hours_one: '约剩 {{count}} 小时',
    hours_other: '约剩 {{count}} 小时',
    days_one: '约剩 {{count}} 天',
    days_other: '约剩 {{count}} 天',
  },
  forecast: {
    title: '续航预测',
    hours_one: '约 {{count}} 小时',
    hours_other: '约 {{count}} 小时',
    days_one: '约 {{count}} 天',
    days_other: '约 {{count}} 天',
    empty: '请立即充电',
    detail: '预计{{date}}（{{weekday}}）耗尽，每天约耗电 {{rate}}。',
    emptyDetail: '按近期耗电速度，电量即将或已经耗尽。',
    learning: '佩戴一天后显示续航预测',
    learningDetail: 'Dawnring 正在了解戒指的耗电速度。',
    charging: '正在充电',
    chargingDetail: '从充电器上取下戒指后，会重新显示预测。',
    unknown: '近期没有电量读数',
    unknownDetail: '同步戒指即可更新预测。',
  },
  chartSummary: '最近 7 天的戒指电量，介于 {{min}} 和 {{max}} 之间。',
  night: { enough: '电量足够今晚使用', low: '睡前请给戒指充电' },
};
