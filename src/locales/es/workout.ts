import type { workout as english } from '../en/workout';

export const workout: typeof english = {
  title: 'Entrenamiento',
  types: { run: 'Carrera', walk: 'Caminata', cycle: 'Ciclismo', strength: 'Fuerza', other: 'Otro' },
  picker: {
    title: 'Elige un entrenamiento',
    outdoor: 'Ruta, distancia y pulso',
    indoor: 'Tiempo y pulso',
    locationNote: 'Tu ubicación solo se usa durante un entrenamiento al aire libre.',
  },
  status: { recording: 'En curso', paused: 'En pausa', interrupted: 'Interrumpido' },
  ended: {
    title: 'Este entrenamiento ha terminado',
    message: 'Los que guardas aparecen en Actividad.',
  },
  pause: 'Pausar',
  resume: 'Reanudar',
  stop: 'Parar',
  save: 'Guardar entrenamiento',
  discard: 'Descartar entrenamiento',
  stopSheet: { title: '¿Terminar el entrenamiento?', message: 'A continuación verás tu resumen.' },
  discardSheet: { title: '¿Descartar el entrenamiento?', message: 'No se guardará ningún dato.' },
  interrupted: {
    title: 'Tu entrenamiento se interrumpió',
    message: 'Dawnring se cerró mientras grababa ({{time}}). Todo lo anterior está a salvo.',
    resume: 'Reanudar entrenamiento',
  },
  notification: { title: 'Entrenamiento en curso', body: 'Dawnring está grabando tu ruta.' },
  warnings: {
    interrupted:
      'Tu entrenamiento dejará de grabarse. Podrás reanudarlo o guardarlo al volver a iniciar sesión.',
    discarded: 'Se descartará tu entrenamiento en curso.',
  },
  stats: {
    duration: 'Duración',
    distance: 'Distancia',
    stepDistance: 'Distancia por pasos',
    pace: 'Ritmo medio',
    speed: 'Vel. media',
    calories: 'Calorías est.',
    avgHr: 'Pulso medio',
    maxHr: 'Pulso máximo',
  },
  units: {
    minutes: 'min',
    pace: { metric: '/km', imperial: '/mi' },
    speed: { metric: 'km/h', imperial: 'mph' },
    shortDistance: { metric: 'm', imperial: 'ft' },
  },
  heartRate: {
    title: 'Pulso',
    measuring: 'Buscando tu pulso…',
    interrupted: 'Reanuda para volver a medir tu pulso.',
    disconnected: 'Anillo desconectado. El pulso se completará al reconectar.',
    unpaired: 'Vincula tu anillo para ver tu pulso.',
    summary:
      'Pulso durante el entrenamiento: media de {{average}} y máximo de {{highest}} latidos por minuto.',
    empty: {
      title: 'Sin datos de pulso',
      message: 'El anillo no envió lecturas, así que no hay zonas ni calorías.',
    },
    partial:
      'Tu pulso se midió en el {{percent}} del entrenamiento. Las zonas y las calorías solo cuentan ese tiempo.',
    fromLog: 'Para el tiempo sin conexión con el anillo se usan sus lecturas de cada 5 minutos.',
  },
  zones: {
    title: 'Zonas de pulso',
    number: 'Zona {{number}}',
    below: 'Bajo la zona 1',
    names: {
      warmUp: 'Muy suave',
      easy: 'Suave',
      aerobic: 'Aeróbica',
      threshold: 'Umbral',
      maximum: 'Máxima',
    },
    note: 'Según un máximo estimado de {{maxHr}} lpm: 220 menos tu edad (35 si no la indicas).',
  },
  gps: { good: 'GPS listo', searching: 'Buscando GPS', off: 'Sin GPS' },
  location: {
    searching: 'Tu ruta aparecerá cuando el GPS te encuentre. A cielo abierto es más rápido.',
    title: 'Grabando sin ruta',
    message: '{{cause}} {{effect}}',
    denied: 'Dawnring no tiene permiso para usar tu ubicación.',
    approximate: 'La ruta necesita la ubicación exacta y solo se permite la aproximada.',
    disabled: 'La ubicación está desactivada en este teléfono.',
    failed: 'No se pudo iniciar el GPS.',
    stepDistance: 'La distancia se estima con tus pasos.',
    noDistance: 'Sin GPS no se mide la distancia en bici.',
  },
  map: {
    summary: 'Mapa de tu ruta, {{distance}}',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    fit: 'Ver toda la ruta',
    north: 'N',
    attribution: '© OpenStreetMap · GeoNames',
  },
  splits: {
    title: 'Parciales',
    fastest: 'El más rápido',
    pace: { metric: 'min/km', imperial: 'min/mi' },
  },
  summary: {
    stepCount_one: '{{steps}} paso',
    stepCount_other: '{{steps}} pasos',
    noRoute: 'No se grabó la ruta, así que la distancia se estima con tus pasos y tu estatura.',
    noDistance: {
      title: 'Sin ruta ni distancia',
      cycle: 'No hubo GPS durante esta salida.',
      foot: 'No hubo GPS y el anillo no envió pasos.',
    },
    signalGap: {
      title: '{{distance}} sin GPS',
      message:
        'Ese tramo se estima con tus pasos. Cuenta en la distancia, pero no en el mapa ni en los parciales.',
    },
    shareGpx: 'Compartir como GPX',
    delete: 'Eliminar entrenamiento',
    deleteTitle: '¿Eliminar el entrenamiento?',
    deleteMessage: 'Se eliminará de este teléfono y de tu cuenta. No se puede deshacer.',
    deleted: 'Entrenamiento eliminado',
    missing: {
      title: 'Este entrenamiento ya no está',
      message: 'Puede que se haya eliminado en otro teléfono.',
    },
  },
};
