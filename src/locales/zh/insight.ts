import type { insight as english } from '../en/insight';

export const insight: typeof english = {
  explain: '解读这一晚',
  title: '这一晚的解读',
  progress: { summary: '正在解读这一晚…', answer: '正在查看你的数据…' },
  sources: { explainer: '内置解读', model: 'AI 模型 · 可能出错' },
  askedLabel: '你的提问：{{question}}',
  composer: {
    label: '问问这一晚的情况',
    send: '发送',
    tooLong: '请把问题缩短到 {{maxLength}} 个字以内。',
  },
  suggestions: {
    awakenings: '我什么时候醒过？',
    hrv: '心率变异性如何？',
    advice: '今晚可以试试什么？',
    comparison: '跟平时比如何？',
    deep: '深睡充足吗？',
    score: '哪些因素影响了得分？',
    heartRate: '心率怎么样？',
  },
  questionsLeft: '剩余提问 {{remainingCount}}/{{maxCount}}',
  disclaimer: '仅供健康参考，并非医疗建议',
  emergency: {
    footer: '如遇紧急情况，请拨打当地急救电话',
    heading: '请立即求助',
    title: '这可能是紧急情况',
    message: '请立即拨打当地急救电话，不要在这里等待回答。',
  },
  failures: {
    offline: { title: '需要网络连接', message: '恢复联网后即可询问这一晚的情况。' },
    timeout: { title: '等待时间过长', message: '重试不会多占用提问次数。' },
    unknown: { title: '没有收到回答', message: '请检查网络。重试不会多占用提问次数。' },
    limitReached: {
      title: '这一晚的提问次数已用完',
      message: '你仍然可以询问其他夜晚的情况。',
    },
    consentOff: { title: 'AI 睡眠解读已关闭', message: '可在“隐私与数据”中开启。' },
    nightMissing: {
      title: '无法解读这一晚',
      message: '它可能已被删除，或被缩短为小睡。请返回重新选择。',
    },
  },
  facts: {
    title: '用到的数据',
    introduction: '解读只使用以下数据和这段对话，绝不使用你的姓名、位置、用药或经期数据。',
    baseline: '参与比较的晚数',
    usual: '平时 {{value}}',
    awakenings: '夜醒',
    light: '浅睡',
    awake: '清醒时间',
    avgHr: '平均心率',
    lowestHr: '最低心率',
  },
  report: {
    action: '举报这条回答',
    message: '回答的副本会保存在你的账户中，供我们审核。',
    reasons: {
      inaccurate: '与我的数据不符',
      harmful: '可能造成伤害',
      offensive: '内容令人反感',
      unhelpful: '没有回答我的问题',
    },
    send: '提交举报',
    saved: '谢谢，你的举报已保存。',
    reported: '已举报',
  },
};
