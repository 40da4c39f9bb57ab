import type { privacy as english } from '../en/privacy';
import { privacyPolicy } from './privacyPolicy';

export const privacy: typeof english = {
  policy: privacyPolicy,
  sections: { data: '你的数据', ring: '你的戒指', account: '你的账户' },
  withdrawal: {
    title: '要关闭存储吗？',
    message:
      '这会从你的账户和所有手机上删除读数、睡眠、运动记录和解读，且无法撤销。药物、设置和经期记录仍保留在这部手机上。',
    confirm: '关闭并删除',
  },
  ringLink: {
    title: '戒指的连接未加密',
    message: '蓝牙范围内的设备有可能读取戒指中的数据。手机与账户之间的所有传输均已加密。',
  },
  export: {
    title: '导出我的数据',
    exportFirst: '先导出我的数据',
    headline: '保存一份历史记录',
    message: '账户中的所有数据打包为一个 ZIP 文件，存到哪里由你决定。',
    csv: { title: 'CSV，用于电子表格', subtitle: '读数、睡眠、运动记录等' },
    json: { title: 'JSON，用于其他应用', subtitle: '包含每条记录的全部字段' },
    cycle: { title: '不含经期数据', subtitle: '经期数据绝不离开这部手机' },
    storageOff: { title: '存储已关闭', message: '导出内容包括个人资料、药物、设置和当前读数。' },
    partial: {
      title: '仅含这部手机上的数据',
      message:
        '目前无法连接你的账户，导出内容不含 90 天以前的详细读数，以及尚未下载到这部手机的数据。',
    },
    complete: { title: '导出文件已生成', message: '文件未加密，请妥善保存。' },
    failed: { title: '导出未完成', message: '你的数据未受影响。请确认手机有足够空间后重试。' },
    start: '生成导出文件',
    running: '正在准备导出',
    keepOpen: '请保持 Dawnring 打开。多年的记录可能需要几分钟。',
    readme: {
      title: 'Dawnring 数据导出，{{time}}',
      paragraphs: [
        'csv/ 可用电子表格打开，json/ 中的记录供其他应用使用。时间为 UTC（ISO 8601），单位为公制。空单元格表示未测量。可能被当作公式执行的文本以单引号开头。',
        '在 samples/ 中，步数、距离和热量是从所示时间起一小时内的总量；其 JSON 文件中的每个键是 UTC 当天的第几秒。',
        'sleeps.csv 和 sleeps.json 是应用中显示的睡眠记录，sleepSessions.json 是戒指上报、未经你修正的记录。每次运动的路线和心率在 csv/workoutTracks/ 中。',
        'doses.csv 按当地日期和时间列出每次计划服药，autoSkipped 表示 12 小时内未标记，superseded 表示因时差与下一次间隔太短而未安排。nightTags.csv 按醒来的日期列出每个标签。insights.messages.csv 是你与 AI 的对话。',
        '不含经期数据：经期数据绝不离开你的手机。',
      ],
    },
  },
  uploadLog: {
    title: '上传记录',
    description: '这部手机最近上传到你账户的内容，不含登录请求和下载。',
    empty: { title: '还没有上传记录', message: '这部手机向账户发送内容后，会显示在这里。' },
    itemCount_one: '{{count}} 项',
    itemCount_other: '{{count}} 项',
  },
  deletion: {
    title: '删除账户',
    row: '删除账户及所有数据',
    headline: '此操作无法撤销',
    account: { title: '你的账户', subtitle: '删除登录信息和所有记录' },
    phone: { title: '这部手机', subtitle: '清除历史记录、药物、提醒和经期数据' },
    otherPhones: { title: '其他手机', subtitle: '可能仍留有副本，卸载 Dawnring 即可清除' },
    ring: { title: '你的戒指', subtitle: '解除配对，之后可重新配对' },
    word: '删除',
    field: '输入“{{word}}”以确认',
    mismatch: '请输入“{{word}}”后继续。',
    confirm: '全部删除',
    offline: '如果继续，手机上的数据会立即清除，账户将在联网后删除。',
    done: '你的账户和数据已删除',
    running: { title: '正在删除你的账户', message: '可能需要一分钟。' },
    pending: {
      title: '删除尚未完成',
      message: '这部手机上的数据已清除。Dawnring 连上账户后会立即将其删除。',
    },
  },
};
