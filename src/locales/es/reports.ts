import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  timeAsleep: 'Tiempo de sueño',
  dateRange: '{{from}} – {{to}}',
  dismiss: 'Descartar',
  storageOff: {
    title: 'Los informes se basan en tu historial',
    message: 'Con el almacenamiento activado, se completan mientras llevas el anillo.',
  },
  comparison: {
    noChange: 'Sin cambios',
    noAverage: 'faltan lecturas',
    tooFewValues: 'Para comparar hacen falta {{minCount}} días con lecturas en cada periodo.',
    chartSummary: 'Gráfico de {{name}}. {{beforeLabel}}: {{before}}. {{afterLabel}}: {{after}}.',
  },
  bodySignals: {
    title: 'Señales del cuerpo',
    intro: 'Mientras dormías, estos valores se alejaron mucho de tu rango habitual.',
    above: '{{difference}} más de lo habitual',
    below: '{{difference}} menos de lo habitual',
    advice: 'Una sola noche dice poco. Fíjate en cómo te sientes y baja el ritmo si lo necesitas.',
    favorableAdvice: 'Los cambios en este sentido suelen acompañar a un buen descanso.',
  },
  weekly: {
    title: 'Informe semanal',
    ready: 'Tu informe semanal está listo',
    pickWeek: 'Elige una semana',
    previousWeek: 'Semana anterior',
    nextWeek: 'Semana siguiente',
    dial: 'Recuperación media',
    inProgress: 'Tu semana hasta ahora',
    trends: {
      higher: 'Te recuperaste mejor de lo habitual',
      steady: 'Una semana estable',
      lower: 'Una semana más exigente',
      unknown: 'Tu semana de un vistazo',
    },
    summary_one: 'Dormiste {{duration}} en {{count}} noche registrada.',
    summary_other: 'Dormiste una media de {{duration}} en {{count}} noches.',
    noSleep: 'Esta semana no se registró sueño.',
    empty: {
      title: 'Sin registros esta semana',
      message: 'Lleva el anillo de día y de noche y el informe se completará al sincronizar.',
    },
    before: '4 semanas previas',
    after: 'Media semanal',
    bestNight: 'Mejor noche',
    worstNight: 'Peor noche',
    nightSummary: '{{weekday}} · {{score}} puntos',
    suggestionTitle: 'Una idea para probar',
    suggestions: {
      wearRing:
        'Duerme con el anillo. Con cuatro noches en una semana, el informe puede compararlas.',
      rest: 'Tu pulso en reposo estuvo {{amount}} lpm por encima de las semanas previas. Planea un par de días más tranquilos.',
      sleepLonger:
        'Te faltaron {{amount}} de sueño por noche para tu meta. Prueba a acostarte entre 15 y 30 minutos antes.',
      sleepRegularly:
        'Tus horarios de sueño variaron cerca de {{amount}}. Prueba a levantarte cada día a la misma hora.',
      walkMore:
        'Te faltaron unos {{amount}} pasos al día para tu meta. Prueba a pasear después de comer.',
      keepRoutine:
        'No destaca nada que convenga cambiar. Mantén la misma rutina la próxima semana.',
    },
  },
  medication: {
    listTitle: 'Cambios de medicación',
    listHeadline: 'Compara tus noches',
    listIntro:
      'Compara los {{dayCount}} días antes y después de empezar un medicamento o cambiar su dosis.',
    listEmpty: {
      action: 'Abrir medicamentos',
      title: 'Aún no hay cambios de medicación',
      message: 'Cuando añadas un medicamento o cambies su dosis, aparecerá aquí.',
    },
    title: 'Antes y después',
    started: 'Añadido el {{date}}',
    doseChanged: 'Cambio del {{date}}',
    before: '{{dayCount}} días antes',
    after: '{{dayCount}} días después',
    missing: {
      title: 'Este cambio ya no está guardado',
      message: 'El medicamento se editó o se eliminó. Vuelve atrás para elegir otro.',
    },
    collecting_one: 'Falta {{count}} día',
    collecting_other: 'Faltan {{count}} días',
    collectingMessage: 'Sigue durmiendo con el anillo. Estas cifras aún pueden cambiar.',
    adherence: 'Dosis tomadas',
    doseCount: '({{takenCount}}/{{settledCount}})',
    noDoses: 'Sin dosis',
    caution: {
      title: 'Esto no indica una causa',
      message:
        'Las noches varían por muchos motivos. No cambies un medicamento sin hablar con quien te lo recetó.',
      otherChanges:
        'Las noches varían por muchos motivos, y en estos días hubo otro cambio de medicación. No cambies un medicamento sin hablar con quien te lo recetó.',
    },
  },
  professional: {
    title: 'Compartir con un profesional',
    dial: 'de {{dayCount}} noches registradas',
    ready: {
      title: 'Dos páginas para tu consulta',
      message: 'El PDF se crea en este teléfono y tú eliges quién lo recibe.',
    },
    trends: 'Tendencias',
    trendsHint: 'Sueño, corazón, respiración, temperatura y pasos',
    medicationsHint: 'Nombres, dosis y cuántas tomaste',
    tagsHint: 'Cuántas veces usaste cada etiqueta',
    privacy: 'Nunca se incluyen tu nombre, tu correo ni los datos del ciclo.',
    share: 'Compartir PDF',
    empty: {
      title: 'Aún no hay nada que compartir',
      message: 'Lleva el anillo unos días y unas noches, y vuelve después.',
    },
  },
  pdf: {
    title: 'Resumen de bienestar',
    coverage: '{{nightCount}} de {{dayCount}} noches registradas',
    source: 'Medido con un anillo inteligente de consumo',
    average: 'de media',
    statistics: 'De {{lowest}} a {{highest}} · {{valueCount}} de {{dayCount}} días',
    chartNote:
      'Cada punto es un día y la línea, la media de 7 días. Un hueco es un día sin lecturas.',
    sleep: 'Una noche típica',
    usualOnset: 'Inicio del sueño',
    usualWake: 'Despertar',
    variation: 'Variación de horarios',
    efficiency: 'Eficiencia del sueño',
    breathing: 'Seguimiento respiratorio',
    noBreathing: 'Sin resultado en este periodo',
    medications: 'Cumplimiento de las tomas',
    medication: 'Medicamento y dosis actual',
    taken: 'Tomadas',
    skipped: 'Omitidas',
    unmarked: 'Sin marcar',
    paused: 'en pausa',
    moreMedications_one: 'Hay {{count}} medicamento más que no aparece.',
    moreMedications_other: 'Hay {{count}} medicamentos más que no aparecen.',
    adherenceTotal:
      'Registro personal. En total se tomaron {{takenCount}} de {{settledCount}} dosis.',
    noMedications: 'No hubo dosis previstas en este periodo',
    tags: 'Noches etiquetadas',
    noTags: 'Sin etiquetas en este periodo',
    methods: 'Cómo se midió',
    methodsText:
      'Los valores de corazón, respiración, oxígeno y temperatura son del sueño principal. El pulso en reposo es su media de 30 minutos más baja. Las fases del sueño, la variabilidad cardíaca y el oxígeno, medido cada hora, proceden de métodos no publicados del fabricante, y pueden pasarse por alto caídas de oxígeno. La respiración se estima a partir del pulso. La temperatura es la de la piel del dedo frente a los 14 días previos. Ninguna medida está validada clínicamente.',
    page: 'Página {{pageNumber}} de {{pageCount}}',
  },
};
