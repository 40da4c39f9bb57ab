import type { consent as english } from '../en/consent';

export const consent: typeof english = {
  title: 'Tus datos, tú\u00a0decides',
  storage: {
    title: 'Almacenar datos de salud',
    description:
      'Conserva tu historial en tu cuenta. Si está desactivado, solo verás lecturas en directo.',
  },
  ai: {
    title: 'Análisis del sueño con IA',
    description:
      'Explica una noche con palabras sencillas. Nuestro servidor lee tus preguntas, así como el sueño y las constantes vitales de esa noche y de los 14 días previos.',
    needsStorage: 'Activa antes el almacenamiento.',
  },
  assurances: {
    neverSold: 'Nunca se venden, ni se comparten, ni se usan para publicidad',
    cycleOnPhone: 'Los datos del ciclo no salen de este teléfono',
    withdrawAnyTime: 'Retira el permiso o bórralos cuando quieras',
  },
  saveFailed: 'Tu elección no se guardó. Revisa tu conexión e inténtalo de nuevo.',
  accountUnreachable:
    'Dawnring necesita acceder una vez a tu cuenta para cargar tus opciones de privacidad.',
};
