import type { today as english } from '../en/today';

export const today: typeof english = {
  recovery: {
    bands: {
      high: 'Hoy puedes con todo',
      moderate: 'Mantén un ritmo tranquilo',
      low: 'Hoy tómatelo con calma',
    },
    positiveReasons: {
      sleepScore: 'dormiste bien',
      restingHr: 'tu pulso en reposo está bajo',
      hrv: 'tu VFC está por encima de lo habitual',
    },
    negativeReasons: {
      sleepScore: 'te faltó descanso',
      restingHr: 'tu pulso en reposo ha subido',
      hrv: 'tu VFC está por debajo de lo habitual',
      temperatureDeviation: 'la temperatura de tu piel ha cambiado',
    },
    sleepOnly: 'Se basa solo en tu sueño. Faltan lecturas para comparar tus constantes vitales.',
    noReason: 'Descansaste bastante bien y no hubo nada fuera de lo habitual.',
    oneReason: {
      positive: '{{first}} y no hubo nada fuera de lo habitual.',
      negative: '{{first}}. Por lo demás, nada destacable.',
    },
    similarReasons: '{{first}} y {{second}}.',
    opposingReasons: '{{positive}}, pero {{negative}}.',
    contributionsTitle: 'Tu puntuación en detalle',
    valueOutOfMax: '{{value}} sobre 100',
    maxPoints: 'de {{maxPoints}}',
    valueAndUsual: '{{value}} · habitual: {{usual}}',
    valueFromUsual: '{{value}} respecto a lo habitual',
    leftOut: 'Faltan lecturas, así que no cuenta',
    total: 'Total',
  },
  learning: {
    title: 'Te estamos conociendo',
    message_one: '{{count}} noche más y verás tu puntuación de recuperación.',
    message_other: '{{count}} noches más y verás tu puntuación de recuperación.',
    dialLabel: 'Noches',
  },
  noSleep: {
    title: 'Faltan datos de sueño',
    message: 'Duerme con el anillo para ver tu recuperación por la mañana.',
  },
  syncing: { title: 'Leyendo tu anillo…', message: 'Primero llegan los datos de anoche y de hoy.' },
  vitals: {
    names: {
      restingHr: 'En reposo',
      hrv: 'VFC',
      temperatureDeviation: 'Temp. piel',
      stress: 'Estrés',
    },
    aboveUsual: '{{difference}} más de lo habitual',
    belowUsual: '{{difference}} menos de lo habitual',
    sameAsUsual: 'Igual que de costumbre',
    versusBaseline: '{{percent}}\u00a0% frente a tu base de 14 días',
    usualRange: 'Rango {{low}} a {{high}}',
    noReading: 'Aún sin lectura',
    stressLevels: { relaxed: 'En calma', moderate: 'Medio', high: 'Alto' },
  },
  liveReadings: {
    title: 'Lecturas en directo',
    waiting: 'Esperando lectura',
  },
  activity: {
    title: 'Actividad',
    stepGoal: 'de {{goal}} pasos',
    goal: 'de {{goal}}',
  },
  bufferExpiry: {
    expiringTitle: 'Sincroniza pronto para no perder datos',
    expiringMessage_one:
      'El anillo solo guarda una semana. En {{count}} día empezará a borrar lecturas sin sincronizar.',
    expiringMessage_other:
      'El anillo solo guarda una semana. En {{count}} días empezará a borrar lecturas sin sincronizar.',
    expiredTitle: 'El anillo está borrando días sin sincronizar',
    expiredMessage:
      'Solo guarda una semana. Acércalo al teléfono y sincroniza para conservar el resto.',
    action: 'Sincronizar ahora',
  },
};
