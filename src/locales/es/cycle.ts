import type { cycle as english } from '../en/cycle';

export const cycle: typeof english = {
  storedOnPhone: 'Solo en este teléfono',
  logToday: 'Registrar hoy',
  empty: {
    title: 'Registra tu último periodo',
    message: 'Toca el día en que empezó para ver una primera estimación del siguiente.',
  },
  headline: {
    period: 'Día {{day}} del periodo',
    upcoming_one: 'Próximo periodo en cerca de {{count}} día',
    upcoming_other: 'Próximo periodo en unos {{count}} días',
    due: 'Tu periodo puede llegar en estos días',
    late_one: '{{count}} día de retraso',
    late_other: '{{count}} días de retraso',
    outdated: 'Sin periodos recientes',
    range: 'Lo más probable: {{from}} – {{to}}',
    nextRange: 'Próximo previsto: {{from}} – {{to}}',
    lateMessage:
      'Si ya empezó, toca ese día para registrarlo. Si te preocupa, consulta a tu médico.',
    outdatedMessage:
      'El último que registraste empezó el {{date}}. Añade uno más reciente para ver una previsión.',
  },
  stats: {
    currentCycle: 'Ciclo actual',
    day: 'Día {{day}}',
    predictedDate: 'Inicio previsto',
    usualCycle: 'Ciclo habitual',
  },
  marks: { period: 'Periodo', predicted: 'Inicio probable', noFlow: 'Sin flujo' },
  entry: {
    flow: 'Flujo',
    symptoms: 'Síntomas',
    imported: 'Importado de {{store}}',
    importedWithoutFlow: 'Importado de {{store}} como día de periodo, sin indicar el flujo',
    remove: 'Quitar registro',
  },
  flows: { none: 'Nada', light: 'Leve', medium: 'Medio', heavy: 'Intenso' },
  symptoms: {
    cramps: 'Cólicos',
    headache: 'Dolor de cabeza',
    bloating: 'Hinchazón',
    tenderBreasts: 'Senos sensibles',
    backPain: 'Dolor de espalda',
    fatigue: 'Cansancio',
    moodChanges: 'Cambios de humor',
    nausea: 'Náuseas',
    acne: 'Acné',
    spotting: 'Manchado',
  },
  accuracy: {
    title: 'Acierto de las previsiones',
    meanError: 'Desviación media',
    days: 'días',
    inRange: 'Dentro del rango',
    fraction: '{{inRangeCount}} de {{cycleCount}}',
    method: 'Cada periodo se compara con lo que preveían tus registros anteriores.',
    firstTitle: 'Una primera estimación',
    firstMessage:
      'Supone un ciclo de {{dayCount}} días. Registra o importa periodos anteriores para ajustarla a ti.',
  },
  history: {
    title: 'Ciclos anteriores',
    usualLength: 'Ciclo habitual: {{dayCount}} días',
    showAll: 'Ver todos los ciclos',
    period_one: 'Periodo: {{count}} día',
    period_other: 'Periodo: {{count}} días',
    asPredicted: 'Según lo previsto',
    longer_one: '{{count}} día más de lo previsto',
    longer_other: '{{count}} días más de lo previsto',
    shorter_one: '{{count}} día menos de lo previsto',
    shorter_other: '{{count}} días menos de lo previsto',
    excluded: 'Puede faltar un periodo, así que no cuenta para las previsiones',
  },
  import: {
    action: 'Importar de la app de salud',
    imported_one: '{{count}} día importado',
    imported_other: '{{count}} días importados',
    upToDate: 'No hay nada nuevo que importar',
    noRecords: {
      title: 'No se encontraron periodos',
      message: 'Comprueba que {{store}} tiene periodos registrados y permite que Dawnring los lea.',
    },
    denied: {
      title: 'No se permitió el acceso',
      message: 'Para importar, permite que Dawnring lea los periodos en {{store}}.',
    },
  },
  note: 'Las previsiones son estimaciones, no una guía de fertilidad ni de anticoncepción. Tus registros no tienen copia de seguridad y no pasarán a un teléfono nuevo.',
  deletion: {
    action: 'Eliminar datos del ciclo',
    title: '¿Eliminar los datos del ciclo?',
    message:
      'Se borran todos los días de periodo y los síntomas de este teléfono, y se desactiva la importación de periodos. No hay copia de seguridad, así que no se puede deshacer.',
    confirm: 'Eliminar todos los registros',
    done: 'Datos del ciclo eliminados',
  },
};
