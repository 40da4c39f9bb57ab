import type { welcome as english } from '../en/welcome';

export const welcome: typeof english = {
  tagline: '读懂每一夜，掌握每一天。',
  email: '邮箱',
  password: '密码',
  forgotPassword: '忘记密码？',
  newHere: '第一次使用？',
  signIn: { submit: '登录', invalidPassword: '请输入密码。' },
  signUp: {
    title: '创建账户',
    headline: '欢迎使用 Dawnring',
    message: '只需邮箱和至少 {{min}} 位的密码。',
    submit: '创建账户',
    invalidPassword: '密码长度须为 {{min}} 到 {{max}} 个字符。',
  },
  reset: {
    title: '重置密码',
    message: '输入邮箱，我们会发送用于设置新密码的链接。',
    submit: '发送重置链接',
    sentTitle: '请查收邮件',
    sentMessage: '如果 {{email}} 已注册，你很快会收到重置链接。',
    backToSignIn: '返回登录',
  },
  errors: {
    invalidCredentials: '邮箱或密码不正确。',
    invalidEmail: '请输入有效邮箱，例如 name@example.com。',
    emailInUse: '该邮箱已注册，请直接登录。',
    weakPassword: '请设置更安全的密码。',
    userDisabled: '该账户已被停用。',
    tooManyRequests: '尝试次数过多，请几分钟后再试。',
    offline: '需要网络连接，请检查网络后重试。',
    timeout: '等待时间过长，请检查网络连接。',
    unknown: '操作未成功，请重试。',
  },
};
