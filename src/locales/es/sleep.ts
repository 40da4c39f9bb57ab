import type { sleep as english } from '../en/sleep';

export const sleep: typeof english = {
  lastNight: 'Anoche',
  pickNight: 'Elige una noche',
  recorded: 'Sueño registrado',
  score: 'Puntuación',
  asleep: 'Sueño total',
  fellAsleep: 'Te dormiste',
  wokeUp: 'Despertaste',
  lowestHr: 'Pulso mín.',
  kinds: { main: 'Sueño principal', other: 'Otro descanso', nap: 'Siesta' },
  bands: {
    excellent: 'Dormiste muy bien',
    good: 'Dormiste bien',
    fair: 'Dormiste regular',
    low: 'Descanso mejorable',
  },
  napMinutes: 'min de siesta',
  napTitle: 'Un descanso breve',
  napMessage: 'Dormir menos de 3 horas cuenta como siesta y no tiene puntuación.',
  otherMessage: 'Tus tendencias usan el descanso más largo del día.',
  brief: { title: 'Resumen matutino', totalSleep: 'Sueño total' },
  highlight: {
    noBaseline: 'Tuviste {{deep}} de sueño profundo y dormiste {{stretch}} sin interrupción.',
    usual: 'Cerca de lo habitual, con {{deep}} de sueño profundo y {{stretch}} sin interrupción.',
    asleep: {
      above: 'Dormiste {{duration}} más de lo habitual.',
      below: 'Dormiste {{duration}} menos de lo habitual.',
    },
    onset: {
      above: 'Te dormiste {{duration}} más tarde de lo habitual.',
      below: 'Te dormiste {{duration}} antes de lo habitual.',
    },
    awake: {
      above: 'Estuviste en vela {{duration}} más de lo habitual.',
      below: 'Estuviste en vela {{duration}} menos de lo habitual.',
    },
    deep: {
      above: 'Tuviste {{duration}} más de sueño profundo que de costumbre.',
      below: 'Tuviste {{duration}} menos de sueño profundo que de costumbre.',
    },
    rem: {
      above: 'Tuviste {{duration}} más de sueño REM que de costumbre.',
      below: 'Tuviste {{duration}} menos de sueño REM que de costumbre.',
    },
  },
  stages: {
    title: 'Fases',
    summary: 'Fases del sueño de {{start}} a {{end}}',
    unstaged:
      'El anillo no registró ninguna fase durante {{duration}}, así que ese tiempo no cuenta.',
  },
  components: {
    title: 'Tu puntuación en detalle',
    weights:
      'La duración aporta el {{duration}} del total; las tres siguientes, el {{efficiency}} cada una, y las dos últimas, el {{latency}}.',
    summary: '{{name}}: {{measurement}}, {{points}} de 100, {{weight}} del total',
    longAwakenings_zero: 'Sin despertares largos',
    longAwakenings_one: '{{count}} despertar largo',
    longAwakenings_other: '{{count}} despertares largos',
    duration: 'Duración',
    efficiency: 'Eficiencia',
    deep: 'Sueño profundo',
    rem: 'Sueño REM',
    latency: 'Conciliación',
    restfulness: 'Continuidad',
    latencyNote: 'Lo que no se midió toma la media ponderada del resto.',
  },
  vitals: 'Mientras dormías',
  breathing: { title: 'Respiración', note: 'Estimada a partir de tu pulso.' },
  empty: {
    title: 'Ponte el anillo esta noche',
    message: 'Por la mañana verás aquí tus fases del sueño, tu puntuación y tu pulso nocturno.',
    pastTitle: 'No hay sueño registrado',
    pastMessage:
      'Puede que no llevaras el anillo, que se estuviera cargando o que no se sincronizara a tiempo.',
    syncingTitle: 'Leyendo tu anillo…',
    syncingMessage: 'El sueño que haya registrado aparecerá en un momento.',
    storageTitle: 'Tus noches, fase a fase',
    storageMessage: 'Fases, puntuaciones y tendencias son parte de tu historial.',
    showLatest: 'Ver el último registro',
  },
  unpaired: { title: 'Sin anillo en este teléfono', message: 'Tu historial sigue aquí.' },
  unsynced: {
    title: 'Sueño sin sincronizar',
    message: 'Ten el anillo cargado y cerca, y desliza hacia abajo.',
  },
  routine: {
    title: 'Tu rutina',
    learningTitle: 'Conociendo tu rutina',
    learning_one:
      'Falta {{count}} noche para ver tu deuda de sueño, regularidad y hora de acostarte.',
    learning_other:
      'Faltan {{count}} noches para ver tu deuda de sueño, regularidad y hora de acostarte.',
    bedtime: 'Hora de acostarte',
    bedtimeMessage:
      'Te da tiempo a conciliar el sueño y dormir {{goal}} antes de tu hora habitual de despertar ({{wake}}).',
    debt: 'Deuda de sueño',
    noDebt: 'Ninguna',
    debtMessage:
      'Lo que faltó en tus últimas {{nightCount}} noches para tu meta de {{goal}}. Las noches largas y las siestas la reducen.',
    noDebtMessage: 'Estás al día con tu meta de {{goal}} en tus últimas {{nightCount}} noches.',
    regularity: 'Regularidad',
    regularityBands: { regular: 'Alta', fair: 'Moderada', irregular: 'Baja' },
    regularityMessage: 'Sueles dormir de {{onset}} a {{wake}}, con una variación de {{variation}}.',
    scheduleSummary: 'Cuándo te dormiste y despertaste en tus últimas {{nightCount}} noches',
  },
  trends: {
    title: 'Tendencias',
    duration: 'Tiempo de sueño',
    average: 'de media',
    durationSummary: 'Tiempo de sueño por noche: media de {{average}}, meta de {{goal}}',
    emptyTitle: 'No hay noches en este periodo',
    emptyMessage: 'Duerme con el anillo para ver tus tendencias.',
  },
  edit: {
    title: 'Editar registro',
    hint: 'Corrige las horas o elimínalo',
    edited: 'Editaste estas horas',
    recorded: 'Registro del anillo: {{range}}',
    addedTimeNote: 'El tiempo que añadas no tiene fases, así que no cuenta como tiempo de sueño.',
    restore: 'Usar las horas del anillo',
    delete: 'No estaba durmiendo',
    deleteTitle: '¿Eliminar este registro?',
    deleteMessage:
      'Dejará de contar en tus puntuaciones y tendencias. Para recuperarlo, abre ese mismo día.',
    deleteConfirm: 'Eliminar registro',
    deleted: 'Registro eliminado',
    undo: 'Deshacer',
    errors: {
      endBeforeStart: 'Elige una hora posterior a cuando te dormiste.',
      inFuture: 'Elige una hora que ya haya pasado.',
      overlap: 'Se solapa con otro registro.',
      noSleep: 'El anillo no registró sueño entre estas horas.',
    },
  },
};
