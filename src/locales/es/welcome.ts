import type { welcome as english } from '../en/welcome';

export const welcome: typeof english = {
  tagline: 'Conoce tu noche. Haz tuyo el día.',
  email: 'Correo',
  password: 'Contraseña',
  forgotPassword: '¿Olvidaste tu contraseña?',
  newHere: '¿Primera vez?',
  signIn: { submit: 'Iniciar sesión', invalidPassword: 'Escribe tu contraseña.' },
  signUp: {
    title: 'Crea una cuenta',
    headline: 'Te damos la bienvenida',
    message: 'Solo necesitas un correo y una contraseña de al menos {{min}} caracteres.',
    submit: 'Crear cuenta',
    invalidPassword: 'Usa entre {{min}} y {{max}} caracteres.',
  },
  reset: {
    title: 'Restablecer contraseña',
    message: 'Escribe tu correo y te enviaremos un enlace para elegir una nueva.',
    submit: 'Enviar enlace',
    sentTitle: 'Revisa tu correo',
    sentMessage: 'Si {{email}} tiene una cuenta, el enlace ya va en camino.',
    backToSignIn: 'Volver al inicio',
  },
  errors: {
    invalidCredentials: 'El correo o la contraseña no son correctos.',
    invalidEmail: 'Escribe un correo como ana@example.com.',
    emailInUse: 'Ese correo ya tiene una cuenta. Inicia sesión.',
    weakPassword: 'Elige una contraseña más segura.',
    userDisabled: 'Esta cuenta está desactivada.',
    tooManyRequests: 'Demasiados intentos. Espera unos minutos y vuelve a probar.',
    offline: 'No hay conexión. Revisa tu red e inténtalo de nuevo.',
    timeout: 'Está tardando demasiado. Revisa tu conexión.',
    unknown: 'No se pudo completar. Inténtalo de nuevo.',
  },
};
