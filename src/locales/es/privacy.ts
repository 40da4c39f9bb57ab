import type { privacy as english } from '../en/privacy';
import { privacyPolicy } from './privacyPolicy';

export const privacy: typeof english = {
  policy: privacyPolicy,
  sections: { data: 'Tus datos', ring: 'Tu anillo', account: 'Tu cuenta' },
  withdrawal: {
    title: '¿Dejar de guardar datos?',
    message:
      'Las lecturas, el sueño, los entrenamientos y los análisis se borrarán de tu cuenta y de tus teléfonos. No se puede deshacer. Los medicamentos, los ajustes y el ciclo se quedan en este teléfono.',
    confirm: 'Desactivar y borrar',
  },
  ringLink: {
    title: 'El anillo no cifra su conexión',
    message:
      'Un dispositivo al alcance del Bluetooth podría leer datos del anillo. Entre este teléfono y tu cuenta, todo viaja cifrado.',
  },
  export: {
    title: 'Exportar mis datos',
    exportFirst: 'Exportar antes mis datos',
    headline: 'Llévate tu historial',
    message: 'Un archivo ZIP con todo lo que hay en tu cuenta. Tú eliges adónde va.',
    csv: {
      title: 'CSV para hojas de cálculo',
      subtitle: 'Lecturas, sueño, entrenamientos y más',
    },
    json: { title: 'JSON para otras apps', subtitle: 'Tus registros, con todos sus campos' },
    cycle: { title: 'Sin datos del ciclo', subtitle: 'Nunca salen de este teléfono' },
    storageOff: {
      title: 'Almacenamiento desactivado',
      message: 'El archivo incluye tu perfil, medicamentos, ajustes y lecturas actuales.',
    },
    partial: {
      title: 'Solo los datos de este teléfono',
      message:
        'No hay acceso a tu cuenta, así que faltan las lecturas detalladas de hace más de 90 días y lo que aún no se haya descargado a este teléfono.',
    },
    complete: {
      title: 'Archivo creado',
      message: 'El archivo no está cifrado: guárdalo en un lugar privado.',
    },
    failed: {
      title: 'La exportación no terminó',
      message: 'Tus datos siguen intactos. Comprueba que hay espacio libre e inténtalo de nuevo.',
    },
    start: 'Crear archivo',
    running: 'Preparando el archivo',
    keepOpen: 'No cierres Dawnring. Con años de historial puede tardar unos minutos.',
    readme: {
      title: 'Exportación de datos de Dawnring, {{time}}',
      paragraphs: [
        'csv/ se abre en una hoja de cálculo y json/ contiene los registros para otras apps. Las horas están en UTC (ISO 8601) y las unidades son métricas. Una celda vacía no se midió. El texto que podría ejecutarse como fórmula empieza por un apóstrofo.',
        'En samples/, los pasos, la distancia y las calorías son totales de la hora que empieza en el momento indicado. En sus archivos JSON, cada clave es el segundo del día UTC.',
        'sleeps.csv y sleeps.json contienen tu sueño tal como lo muestra la app. sleepSessions.json contiene lo que registró el anillo, sin tus correcciones. La ruta y el pulso de cada entrenamiento están en csv/workoutTracks/.',
        'doses.csv recoge cada toma programada, con su fecha y hora locales; autoSkipped indica que no se marcó en 12 horas, y superseded, que un cambio de hora la dejó demasiado cerca de la siguiente. nightTags.csv recoge cada etiqueta con la fecha en que te despertaste. insights.messages.csv contiene tus conversaciones con la IA.',
        'No se incluyen los datos del ciclo: nunca salen de tu teléfono.',
      ],
    },
  },
  uploadLog: {
    title: 'Qué salió del teléfono',
    description:
      'Lo último que se subió a tu cuenta. No se incluyen inicios de sesión ni descargas.',
    empty: {
      title: 'Aún no se ha subido nada',
      message: 'Cuando este teléfono envíe algo a tu cuenta, aparecerá aquí.',
    },
    itemCount_one: '{{count}} elemento',
    itemCount_other: '{{count}} elementos',
  },
  deletion: {
    title: 'Eliminar la cuenta',
    row: 'Eliminar la cuenta y todos los datos',
    headline: 'No se puede deshacer',
    account: { title: 'Tu cuenta', subtitle: 'Se eliminan tu acceso y todos los registros' },
    phone: {
      title: 'Este teléfono',
      subtitle: 'Se borran el historial, los medicamentos, los recordatorios y el ciclo',
    },
    otherPhones: {
      title: 'Otros teléfonos',
      subtitle: 'Pueden conservar una copia hasta que desinstales Dawnring',
    },
    ring: { title: 'Tu anillo', subtitle: 'Se desvincula y podrás volver a vincularlo' },
    word: 'ELIMINAR',
    field: 'Escribe {{word}}',
    mismatch: 'Escribe la palabra {{word}} para continuar.',
    confirm: 'Eliminar todo',
    offline:
      'Si continúas, tus datos se borran ya de este teléfono, y la cuenta, al volver la conexión.',
    done: 'Se eliminaron tu cuenta y tus datos',
    running: { title: 'Eliminando tu cuenta', message: 'Puede tardar un minuto.' },
    pending: {
      title: 'La eliminación no ha terminado',
      message:
        'Tus datos ya se borraron de este teléfono. Tu cuenta se eliminará en cuanto Dawnring pueda acceder a ella.',
    },
  },
};
