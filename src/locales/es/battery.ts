import type { battery as english } from '../en/battery';

export const battery: typeof english = {
  learning: 'Previsión tras un día de uso',
  charging: 'cargando',
  empty: 'cárgalo ahora',
  lastSeen: '{{percent}} la última vez',
  left: {
    hours_one: 'queda cerca de {{count}} hora',
    hours_other: 'quedan unas {{count}} horas',
    days_one: 'queda cerca de {{count}} día',
    days_other: 'quedan unos {{count}} días',
  },
  forecast: {
    title: 'Previsión de batería',
    hours_one: 'Cerca de {{count}} hora',
    hours_other: 'Unas {{count}} horas',
    days_one: 'Cerca de {{count}} día',
    days_other: 'Unos {{count}} días',
    empty: 'Cárgalo ahora',
    detail: 'Debería durar hasta el {{weekday}} {{date}}. Gasta cerca de un {{rate}} al día.',
    emptyDetail: 'Al ritmo reciente, la batería está agotada o a punto de agotarse.',
    learning: 'Previsión tras un día de uso',
    learningDetail: 'Dawnring está aprendiendo a qué ritmo se descarga tu anillo.',
    charging: 'Cargando',
    chargingDetail: 'La previsión volverá cuando quites el anillo del cargador.',
    unknown: 'Sin lecturas recientes de batería',
    unknownDetail: 'Sincroniza el anillo para actualizar la previsión.',
  },
  chartSummary: 'Batería del anillo en los últimos 7 días, entre {{min}} y {{max}}.',
  night: { enough: 'Hay carga para esta noche', low: 'Carga el anillo antes de dormir' },
};
