import type { consent as english } from '../en/consent';

export const consent: typeof english = {
  title: '你的数据，你做主',
  storage: {
    title: '存储健康数据',
    description: '将历史记录保存在你的账户中。关闭时只显示实时读数。',
  },
  ai: {
    title: 'AI 睡眠解读',
    description:
      '用通俗的语言解读一晚的睡眠。我们的服务器会读取你的提问，以及当晚和此前 14 天的睡眠与夜间体征。',
    needsStorage: '需先开启存储。',
  },
  assurances: {
    neverSold: '绝不出售、共享或用于广告',
    cycleOnPhone: '经期数据只保存在这部手机上',
    withdrawAnyTime: '可随时撤回同意或删除数据',
  },
  saveFailed: '你的选择未能保存，请检查网络后重试。',
  accountUnreachable: 'Dawnring 需要连接一次你的账户，以读取你的隐私设置。',
};
