import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  channels: {
    dose: 'Avisos de medicación',
    heartRate: 'Alertas de pulso',
    move: 'Avisos para moverte',
    battery: 'Aviso de batería',
    morningBrief: 'Resumen matutino',
    sync: 'Aviso de sincronización',
    connection: 'Conexión del anillo',
  },
  notifications: {
    dose: { title: 'Es hora de tu medicación' },
    openApp: {
      title: 'Abre Dawnring para seguir recibiendo avisos',
      body: 'Tienes una toma pendiente. Abre la app para verla y programar los próximos avisos.',
    },
    heartRate: { title: 'Alerta de pulso' },
    move: {
      title: 'Hora de moverte',
      body: 'Llevas un rato sin moverte. ¿Qué tal un paseo corto?',
    },
    battery: {
      title: 'Carga tu anillo hoy',
      body: 'Se prevé que la batería se agote el {{weekday}}.',
    },
    batteryNight: {
      title: 'Carga el anillo antes de dormir',
      body: 'Según la última lectura, la batería no durará toda la noche.',
    },
    morningBrief: {
      title: 'Tu resumen matutino',
      body: 'Abre Dawnring para ver cómo dormiste.',
      summary: 'Puntuación de sueño: {{score}} · Dormiste {{duration}}. {{highlight}}',
    },
    sync: {
      title: 'Tu anillo lleva dos días sin sincronizarse',
      body: 'Solo guarda una semana de lecturas. Abre Dawnring cerca del anillo para conservarlas.',
    },
  },
  service: {
    connection: {
      title: 'Conexión con el anillo activada',
      body: 'Para alertas puntuales y la respiración nocturna.',
    },
    workout: {
      title: 'Entrenamiento en curso',
      body: 'El anillo sigue conectado para medir tu pulso.',
    },
  },
  offer: {
    title: 'Avisos cuando los necesitas',
    message: 'Resumen matutino, alertas de pulso y aviso de batería.',
    accept: 'Activar',
  },
  access: {
    off: {
      title: 'Notificaciones desactivadas',
      message: 'Actívalas para recibir avisos en este teléfono.',
      action: 'Activar notificaciones',
    },
    denied: {
      title: 'Notificaciones bloqueadas',
      message:
        'No recibirás avisos. Permite las notificaciones de Dawnring en los ajustes del teléfono.',
    },
    blocked: {
      title: 'Hay notificaciones bloqueadas',
      message: 'Desactivadas en los ajustes del teléfono: {{channels}}.',
    },
    inexact: {
      title: 'Los avisos pueden retrasarse',
      message: 'Permite «Alarmas y recordatorios» a Dawnring para recibirlos a su hora.',
    },
  },
  settings: {
    morningBrief: 'Cómo dormiste, una vez sincronizada la noche.',
    needsStorage: 'Requiere el almacenamiento. Actívalo en Privacidad y datos.',
    briefTime: 'Hora de envío',
    hrAlerts: 'Si tu pulso se mantiene fuera de estos límites 10 minutos en reposo.',
    hrHigh: 'Por encima de',
    hrLow: 'Por debajo de',
    moveReminder: 'Si das menos de {{stepCount}} pasos durante un rato en el trabajo.',
    workStart: 'Entrada',
    workEnd: 'Salida',
    workDays: 'Días de trabajo',
    overnightShift: 'Termina al día siguiente. Elige los días en que empieza tu turno.',
    inactivityMin: 'Avisarme tras',
    minuteUnit: 'min',
    batteryReminder: 'El día antes de que se agote, y por la tarde si no va a durar toda la noche.',
    invalid: 'No se guardó. Revisa los campos marcados.',
    workEndError: 'Elige una salida distinta de la entrada.',
    numberError: 'Escribe un número entero entre {{min}} y {{max}}.',
    timingNote:
      'Las alertas de pulso y los avisos para moverte necesitan el anillo conectado, así que pueden retrasarse o no llegar. No dependas de ellos en una emergencia.',
  },
  weekdays: { everyDay: 'Todos los días', error: 'Elige al menos un día.' },
  connection: {
    section: 'En segundo plano',
    title: 'Mantener la conexión',
    message: 'Para recibir antes las alertas y medir tu respiración nocturna. Gasta más batería.',
    batterySettings: 'Ajustes de batería',
    batteryMessage:
      'Si el anillo se desconecta a menudo, desactiva la optimización de batería para Dawnring.',
    automaticTitle: 'No cierres Dawnring',
    automaticMessage:
      'El anillo puede sincronizarse en segundo plano mientras no fuerces el cierre de la app.',
    lastSync: 'Última sincronización',
  },
  alerts: {
    high: {
      title: 'Pulso alto en reposo',
      message:
        'Tu pulso estuvo por encima de {{threshold}} lpm durante unos 10 minutos en reposo, con una media de {{bpm}} lpm.',
    },
    low: {
      title: 'Pulso bajo en reposo',
      message:
        'Tu pulso estuvo por debajo de {{threshold}} lpm durante unos 10 minutos en reposo, con una media de {{bpm}} lpm.',
    },
    advice: 'No es un diagnóstico. Si te encuentras mal, busca atención médica.',
    dismiss: 'Entendido',
    past: 'Alertas anteriores',
    seeAll: 'Ver todas las alertas',
    none: 'Sin alertas',
    limitsTitle: 'Límites de alerta',
    limits: 'Avisa por debajo de {{hrLow}} o por encima de {{hrHigh}} lpm en reposo',
    off: 'Alertas desactivadas',
    offHint: 'Actívalas en Recordatorios',
  },
};
