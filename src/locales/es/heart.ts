import type { heart as english } from '../en/heart';

export const heart: typeof english = {
  age: { now: 'ahora', minutes: 'hace\u00a0{{minutes}} min', hours: 'hace\u00a0{{hours}} h' },
  restingRate: {
    title: '{{value}} en reposo',
    usual: 'En tu rango habitual al dormir.',
    above: 'Por encima de tu rango habitual al dormir.',
    below: 'Por debajo de tu rango habitual al dormir.',
    unknown: 'Medido mientras dormías.',
  },
  noRestingRate: {
    title: 'Pulso en reposo pendiente',
    message: 'El anillo lo mide mientras duermes.',
  },
  noRecentReading: 'Sin lectura reciente',
  chooseDay: 'Elige un día',
  trends: 'Tendencias',
  spotCheck: {
    title: 'Medición puntual',
    typeLabel: 'Qué medir',
    types: { hr: 'Pulso', spo2: 'Oxígeno' },
    start: 'Empezar',
    measureAgain: 'Repetir',
    disclaimer: 'Solo bienestar. No es un dispositivo médico.',
    idle: {
      title: 'Cuando quieras',
      message: 'Siéntate y apoya la mano. Son\u00a030\u00a0segundos.',
    },
    connecting: { title: 'Conectando con tu anillo', message: 'Mantenlo cerca del teléfono.' },
    warmingUp: 'Preparando',
    warmUpMessages: {
      hr: 'Buscando tu pulso. El primer valor tarda unos 20 segundos.',
      spo2: 'Leyendo la luz a través de tu dedo. El primer valor tarda unos 25 segundos.',
    },
    secondsLeft_one: 'Queda {{count}} segundo',
    secondsLeft_other: 'Quedan {{count}} segundos',
    almostDone: 'Solo un momento más',
    measuringMessage: 'Apoya la mano y respira con normalidad.',
    results: {
      hr: 'Tu pulso es de {{value}} lpm',
      spo2: 'Tu oxígeno en sangre ronda el {{value}}\u00a0%',
    },
    saved: 'Guardado en tus mediciones.',
    notStored: 'El almacenamiento está desactivado, así que se borrará al cerrar la app.',
    saveFailed: 'No se pudo guardar.',
    previous: 'Última vez',
    saveAgain: 'Volver a guardar',
    failures: {
      poorContact: {
        title: 'No te muevas y ajusta bien el anillo',
        message: 'El sensor debe tocar el dedo por el lado de la palma.',
      },
      noReading: {
        title: 'El anillo no obtuvo ninguna lectura',
        message: 'Caliéntate las manos, apóyalas en una mesa y vuelve a intentarlo.',
      },
      disconnected: {
        title: 'El anillo no está conectado',
        message: 'Mantenlo cerca del teléfono, con el Bluetooth activado.',
      },
      sensorBusy: {
        title: 'El anillo ya está midiendo',
        message: 'Inténtalo cuando termine el entrenamiento o el registro de respiración.',
      },
      interrupted: {
        title: 'La medición se interrumpió',
        message: 'Mantén Dawnring abierta durante los 30 segundos.',
      },
    },
  },
  history: {
    title: 'Mediciones puntuales',
    seeAll: 'Ver todas las mediciones',
    emptyTitle: 'Aún no hay mediciones',
    emptyMessage: 'Mide tu pulso o tu oxígeno en sangre en 30 segundos.',
  },
};
