import type { medications as english } from '../en/medications';

export const medications: typeof english = {
  add: 'Añadir',
  addMedication: 'Añadir medicamento',
  yourMedications: 'Tus medicamentos',
  paused: 'En pausa',
  moreDue_one: '{{count}} toma pendiente más',
  moreDue_other: '{{count}} tomas pendientes más',
  empty: {
    title: 'Lleva el control de cada toma',
    message:
      'Añade un medicamento o suplemento para recibir un aviso y registrar cada toma con un toque.',
  },
  noDoses: { title: 'Hoy no hay tomas', message: 'La próxima aparecerá aquí el día que toque.' },
  missing: {
    title: 'Este medicamento se eliminó',
    message: 'Vuelve atrás para ver tu lista actual.',
  },
  actions: {
    taken: 'Tomada',
    skip: 'Omitir',
    snooze: 'Posponer {{minutes}} min',
    undo: 'Deshacer',
  },
  status: {
    upcoming: 'prevista:\u00a0{{time}}',
    pending: 'pendiente:\u00a0{{time}}',
    taken: '{{time}}, tomada',
    takenAt: 'tomada:\u00a0{{time}}',
    skipped: '{{time}}, omitida',
    autoSkipped: '{{time}}, omitida automáticamente',
    superseded: '{{time}}, excluida por cambio de hora',
  },
  notes: {
    autoSkipped:
      'Una toma que no se marca en 12 horas cuenta como omitida. Si la tomaste, corrígelo aquí.',
    superseded:
      'Al adelantarse la hora, esta toma quedó demasiado cerca de la siguiente. No cuenta como omitida. Consulta a tu médico o farmacéutico cómo ajustar las tomas al viajar.',
  },
  doubleDoseWarning:
    'Muy cerca de otra toma. Comprueba cuándo fue la última y no dupliques la dosis.',
  form: {
    editTitle: 'Editar medicamento',
    name: 'Nombre',
    namePlaceholder: 'P. ej., hierro',
    dose: 'Dosis (opcional)',
    dosePlaceholder: 'P. ej., 25 mg',
    times: 'Horario',
    time: 'Toma {{number}}',
    addTime: 'Añadir una hora',
    removeTime: 'Quitar la toma {{number}}',
    days: 'Días',
    pause: 'Pausar',
    pauseHint: 'Sin tomas ni avisos hasta que lo reanudes. Tu historial se conserva.',
    addNote: 'Los avisos empiezan con la próxima toma y siguen la hora local cuando viajas.',
    editNote:
      'Los cambios se aplican desde ahora. Las tomas pasadas no cambian y las que ya tocaban hoy no se repiten.',
    nameError: 'Escribe un nombre de hasta {{max}} caracteres.',
    doseError: 'Usa hasta {{max}} caracteres.',
    timesError: 'Hay dos tomas a la misma hora. Cambia o quita una.',
  },
  deletion: {
    action: 'Eliminar medicamento',
    title: '¿Eliminar este medicamento?',
    message:
      'También se eliminan sus avisos y su historial de tomas. Para conservar el historial, ponlo en pausa.',
  },
  history: {
    title: 'Historial de tomas',
    hint: 'Tomadas y omitidas',
    dial: 'Dosis tomadas',
    headline_one: '{{takenCount}} de {{count}} dosis tomada',
    headline_other: '{{takenCount}} de {{count}} dosis tomadas',
    skippedCount_one: '{{count}} omitida por ti',
    skippedCount_other: '{{count}} omitidas por ti',
    autoSkippedCount_one: '{{count}} omitida automáticamente',
    autoSkippedCount_other: '{{count}} omitidas automáticamente',
    ratio: '{{takenCount}} de {{settledCount}}',
    emptyTitle: 'Aún no hay tomas',
    emptyMessage: 'Aquí aparecerán las dosis que tomes u omitas en este periodo.',
  },
};
