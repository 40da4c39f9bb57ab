import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  body: { title: '基本信息', description: '均为选填，用于更准确地估算心率区间、热量和距离。' },
  goals: { title: '每日目标', description: '留空则使用默认目标。' },
  fields: {
    unitSystem: '单位',
    birthYear: '出生年份',
    sex: '性别',
    height: '身高',
    heightFeet: '身高（英尺）',
    heightInches: '身高（英寸）',
    weight: '体重',
    steps: '步数',
    distance: '距离',
    activeKcal: '活动热量',
    sleep: '睡眠',
  },
  sexes: { female: '女', male: '男', other: '其他' },
  unitSystems: { metric: '公制', imperial: '英制' },
  units: { cm: '厘米', hours: '小时', weight: { metric: '公斤', imperial: '磅' } },
  errors: {
    integer: '请输入 {{min}} 到 {{max}} 之间的整数。',
    decimal: '请输入 {{min}} 到 {{max}} 之间的数字。',
    imperialHeight: '请输入整数英尺加英寸，总计在 {{min}} 到 {{max}} 英尺之间。',
  },
  about: {
    version: '版本 {{version}}',
    wellnessTitle: '仅供日常健康参考',
    wellnessAdvice: '读数均为估算值。做出医疗决定前，请咨询专业医护人员。',
    libraries: '开源许可',
    libraryCount: '{{libraryCount}} 个开源库',
    licenseOnly: '依据以下许可发布：{{license}}。',
    creditsTitle: '致谢',
    credits: {
      openStreetMap: '地图海岸线 © OpenStreetMap 贡献者，开放数据库许可（ODbL）',
      geoNames: '地名，知识共享署名许可（CC BY）',
      naturalEarth: '湖泊与河流，公有领域',
      inter: '字体 © The Inter Project Authors，SIL 开放字体许可 1.1',
      ionicons: '图标 © Ionic，MIT 许可',
    },
  },
};
