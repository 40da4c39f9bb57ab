import type { breathing as english } from '../en/breathing';

export const breathing: typeof english = {
  title: 'Seguimiento respiratorio',
  intro: {
    title: '¿Cómo respiras al dormir?',
    message: 'Tres noches con tu anillo muestran con qué frecuencia se altera tu respiración.',
    pulse: {
      title: 'A partir de tu pulso',
      message: 'Cuando la respiración se altera, el pulso baja y sube siguiendo un patrón.',
    },
    nights: {
      title: 'Tres noches cualesquiera',
      message: 'Cada una necesita 4 horas de sueño. No tienen que ser seguidas.',
    },
    battery: {
      title: 'Carga el anillo antes',
      message: 'Una noche puede gastar casi toda la batería del anillo. Ten el teléfono cerca.',
    },
    needsStorage: 'El seguimiento respiratorio necesita el almacenamiento para guardar tus noches.',
  },
  start: 'Empezar las 3 noches',
  startAgain: 'Empezar otra sesión',
  support: {
    unsupportedModel: {
      title: 'Este anillo no puede medir la respiración',
      message: 'Hace falta la señal de pulso detallada del Colmi R09. Lo demás sigue funcionando.',
    },
    probeFailed: {
      title: 'Tu anillo no envió la señal de pulso',
      message:
        'Póntelo y vuelve a comprobarlo. Algunas versiones de firmware no tienen esta señal.',
    },
    checkAgain: 'Volver a comprobar',
    stillMissing: 'Aún no hay señal. Comprueba que llevas el anillo puesto y está conectado.',
  },
  progress: {
    dialLabel: 'de {{total}} noches válidas',
    title: 'Noche {{night}}/{{total}}',
    status: {
      scheduled: 'Empieza automáticamente a tu hora de dormir ({{time}}), si ya descansas.',
      stopped: 'El registro está detenido por esta noche.',
      monitoring: 'Registrando mientras descansas (fin: {{time}}). Puedes bloquear el teléfono.',
      disconnected: 'En pausa hasta que el anillo vuelva a conectarse.',
      battery: 'En pausa hasta que cargues el anillo y vuelvas a ponértelo.',
      unavailable: 'Esta sesión continuará cuando vincules un anillo compatible.',
    },
    startNight: 'Me voy a dormir ya',
    stopNight: 'Detener por esta noche',
  },
  checklist: {
    title: 'Antes de dormir',
    ready: 'Listo',
    notReady: 'Requiere atención',
    charge: {
      title: 'Carga tu anillo',
      enough: 'Al {{level}}, listo para esta noche.',
      low: 'Al {{level}}. Procura llegar al {{target}} o más.',
      unknown: 'Procura llegar al {{target}} o más.',
      recording: 'Al {{level}}. El registro se detiene al {{reserve}}.',
    },
    phone: {
      title: 'Ten el teléfono cerca',
      connected: 'El anillo está al alcance. Deja el teléfono junto a la cama.',
      disconnected: 'El anillo no está conectado. Acércalo y revisa el Bluetooth.',
    },
    connection: {
      message: 'Deja el Bluetooth activado y no cierres Dawnring.',
      on: 'Muestra una notificación silenciosa.',
      off: 'Actívalo para que el registro no se corte.',
    },
  },
  nights: {
    title: 'Tus noches',
    monitoring: 'Esta noche',
    analyzedSoFar: '{{duration}} de señal clara por ahora',
    firstUpdate: 'Se actualiza cada 10 minutos de registro',
    pending: 'Esperando el registro de sueño del anillo. Vuelve una hora después de despertar.',
    outcomes: {
      counted: 'Válida · {{duration}} de análisis',
      shortSleep: 'No contó: menos de 4 horas de sueño.',
      lowBattery: 'No contó: quedaba poca batería en el anillo. Cárgalo antes de dormir.',
      poorSignal: 'No contó: menos de una hora de señal clara. Lleva el anillo bien ajustado.',
      notRecorded: 'No contó: se registró menos de una hora. Mantén el anillo conectado.',
    },
  },
  cancel: {
    action: 'Terminar antes de tiempo',
    title: '¿Terminar esta sesión?',
    message: 'Terminará sin resultado. Una sesión nueva empieza otra vez desde la noche 1.',
    confirm: 'Terminar la sesión',
  },
  result: {
    unit: 'eventos por hora',
    perHour: '/h',
    summary_one: '{{count}} alteración en {{duration}} de sueño analizado',
    summary_other: '{{count}} alteraciones en {{duration}} de sueño analizado',
    scaleLabel: '{{band}}: {{range}} eventos por hora',
    lowCoverage: {
      normal: 'Normal en la parte analizada',
      title: 'Solo se analizó el {{percent}} de tu sueño',
      message: 'El resto no se midió, así que tu cifra real podría ser más alta.',
    },
    adviceTitle: 'Qué significa',
    advice: {
      normal:
        'Tu pulso mostró pocas señales de respiración alterada, aunque esta estimación puede pasar algunas por alto. Si roncas fuerte o despiertas con cansancio, consulta a un profesional de la salud.',
      mild: 'Tu pulso mostró algunas señales de respiración alterada, y esta estimación puede pasar otras por alto. Si roncas, despiertas con cansancio o este resultado se repite, consulta a un profesional de la salud.',
      elevated:
        'Tu pulso mostró señales frecuentes de respiración alterada. Consulta a un profesional de la salud para que lo valore.',
    },
  },
  bands: {
    normal: { name: 'Normal', range: 'menos de 5' },
    mild: { name: 'Leve', range: 'de 5 a 14,9' },
    elevated: { name: 'Elevado', range: '15 o más' },
  },
  disclaimer:
    'Es una estimación experimental a partir de tu pulso, para el bienestar general. No es un diagnóstico y Dawnring no es un dispositivo médico.',
  past: {
    title: 'Sesiones anteriores',
    empty: 'Las sesiones terminadas aparecen aquí.',
    result: '{{band}} · {{rate}} eventos por hora',
    unfinished: 'Terminó tras {{done}} de {{total}} noches',
    noResult: 'Sin resultado',
    noResultMessage: 'Hacen falta tres noches válidas para obtenerlo.',
  },
  rate: {
    sectionTitle: 'Cada noche',
    title: 'Frecuencia respiratoria nocturna',
    description:
      'Lee tu pulso 2 minutos por hora en tu horario de sueño habitual. Gasta algo de batería del anillo.',
    openSettings: 'Abrir seguimiento respiratorio',
    missing: {
      unsupportedModel:
        'La frecuencia respiratoria necesita la señal de pulso detallada del Colmi R09.',
      probeFailed:
        'Tu anillo no envió la señal de pulso detallada. Póntelo y vuelve a comprobarlo.',
      turnedOff:
        'La frecuencia respiratoria nocturna está desactivada. Actívala para estimarla esta noche.',
      poorSignal:
        'La señal de tu pulso no fue lo bastante clara. Lleva el anillo bien ajustado esta noche.',
      notRecorded:
        'No hay un registro claro de esta noche. Mantén el anillo cargado y conectado, con el teléfono junto a la cama y Dawnring en marcha.',
    },
  },
};
