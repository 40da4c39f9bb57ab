import type { ring as english } from '../en/ring';

export const ring: typeof english = {
  title: '你的戒指',
  connection: {
    unpaired: '未配对',
    connecting: '正在连接…',
    connected: '已连接',
    disconnected: '未连接',
  },
  statusLabel: '戒指：{{status}}',
  batteryLevel: '电量 {{percent}}',
  battery: '电量',
  lastBattery: '上次电量',
  charging: '正在充电',
  firmware: '固件',
  outOfRange: {
    title: '无法连接戒指',
    message: '戒指有电且靠近手机时会自动重连。数据可在戒指中保存 7 天。',
  },
  pair: {
    title: '配对你的戒指',
    message: '连接 Colmi R09，查看你的睡眠、恢复和活动。',
    pairedElsewhere: '你的戒指正在与另一部手机同步。在这里配对即可改用这部手机。',
    action: '配对戒指',
    scanning: { title: '正在查找戒指…', message: '请确保戒指有电并靠近手机。' },
    choose: { title: '选择你的戒指', message: '离得最近的戒指信号最强。' },
    notFound: { title: '未找到戒指', message: '请将戒指放到充电器上唤醒，然后重新查找。' },
    connecting: { title: '正在与 {{name}} 配对…', message: '只需几秒钟。' },
    success: { title: '戒指已就绪', message: '请全天佩戴，打开应用即可同步。' },
    failed: { title: '连接失败', message: '请将戒指靠近手机，然后重新选择。' },
    searchAgain: '重新查找',
    signal: { strong: '信号强', fair: '信号一般', weak: '信号弱', unknown: '在附近' },
  },
  help: {
    title: '找不到戒指？',
    charger: { title: '唤醒戒指', message: '戒指静置后会休眠，请把它放到充电器上。' },
    otherApps: {
      title: '关闭其他戒指应用',
      message: '戒指一次只能连接一个应用，QRing 或另一部手机可能正占用它。',
    },
    model: {
      title: '确认型号',
      message: 'Dawnring 支持 Colmi R09（又名 COLMI Ring 2）及其他 QRing 戒指。',
    },
  },
  problems: {
    'permission-denied': {
      title: '请允许使用蓝牙',
      message: 'Dawnring 需要蓝牙（附近设备）权限，才能找到戒指并读取数据。',
    },
    'powered-off': { title: '请打开蓝牙', message: '打开蓝牙后会自动查找戒指。' },
    'location-off': {
      title: '请打开定位',
      message: '此 Android 版本需要打开定位才能发现蓝牙设备。配对不会使用你的位置。',
    },
    unsupported: { title: '蓝牙不可用', message: '戒指需要支持低功耗蓝牙的手机。' },
    'bond-lost': {
      title: '需要重新建立连接',
      message: '请在手机的蓝牙设置中忽略这枚戒指，然后重试。',
    },
    'unsupported-ring': {
      title: '不支持这枚戒指',
      message: 'Dawnring 支持说明书中注明使用 QRing 应用的戒指，例如 Colmi R09。',
    },
    'scan-failed': { title: '未能开始查找', message: '请等待半分钟后重试。' },
  },
  import: {
    title: '导入戒指中已有的数据？',
    message: '戒指最多保存 7 天的数据。如果别人戴过它，或你已删除这些数据，请从现在开始记录。',
    accept: '导入我的数据',
    decline: '从现在开始',
  },
  storageOff: {
    title: '开启存储以保留记录',
    message: '目前只显示实时读数，关闭应用后即会清除。',
  },
  sync: {
    now: '立即同步',
    running: '正在同步…',
    progress: '同步第 {{day}}/{{total}} 天',
    shortProgress: '第 {{day}}/{{total}} 天',
    syncedAgo: '{{time}}同步',
    unreachable: '无法连接戒指。请靠近后重试。',
    interrupted: '同步未完成，下次会从中断处继续。',
    failedTitle: '部分数据未同步',
    failedMessage: '未同步：{{logs}}。戒指会保存 7 天。',
  },
  measurementsOff: {
    title: '部分测量未开启',
    message: '戒指未能开启：{{logs}}。请把它放到充电器上片刻，然后同步。',
  },
  logs: {
    steps: '活动',
    sleep: '睡眠',
    hr: '心率',
    hrv: '心率变异性',
    spo2: '血氧',
    temp: '皮肤温度',
    stress: '压力',
  },
  find: { title: '查找戒指', message: '让戒指闪烁绿灯', started: '请留意绿色灯光' },
  unpair: {
    action: '解除戒指配对',
    title: '解除这枚戒指的配对？',
    message:
      '戒指将不再与这部手机同步，已保存的历史记录会保留。如果手机的蓝牙设置中有这枚戒指，也请在那里忽略它。',
    confirm: '解除配对',
  },
};
