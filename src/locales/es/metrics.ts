import type { metrics as english } from '../en/metrics';

export const metrics: typeof english = {
  howMeasured: 'Cómo se mide',
  howMeasuredFor: 'Cómo se mide: {{name}}',
  sourceHeading: 'De dónde sale',
  limitsHeading: 'Conviene saber',
  average: 'Media',
  lowest: 'Mínimo',
  highest: 'Máximo',
  averageUnit: '{{unit}} de media',
  trend: 'Tendencia',
  usualRange: 'Rango habitual · {{low}} a {{high}}',
  usualAverage: 'Media habitual · {{low}} a {{high}}',
  usualRangeSentence: 'Tu rango habitual va de {{low}} a {{high}}, según los 14 días anteriores.',
  usualRangePending: 'Aparece tras tres días de lecturas.',
  dayInProgress: 'En lo que va de día',
  usualTotal: 'Sueles acabar el día con {{usual}}.',
  unsupported: 'Tu anillo no mide este dato',
  emptyTitle: 'Aún no hay lecturas',
  emptyMessage: 'Lleva el anillo de día y de noche y verás tus datos al sincronizar.',
  emptyTrend: 'Sin datos en este periodo',
  rangePositions: {
    usual: 'En tu rango habitual',
    above: 'Por encima de tu rango',
    below: 'Por debajo de tu rango',
  },
  learningRange: 'Calculando tu rango habitual',
  chartSummary: 'Gráfico: {{name}}. Mínimo {{lowest}}, máximo {{highest}}, último {{latest}}.',
  emptyChartSummary: 'Gráfico: {{name}}. Sin lecturas.',
  download: {
    downloading: 'Descargando de tu cuenta…',
    offline: 'Conéctate para descargar estas lecturas',
  },
  gapCauses: {
    'not-downloaded': 'Aún sin descargar',
    charging: 'En carga',
    'no-readings': 'Sin lecturas',
    'not-stored': 'Antes del registro',
    'not-synced': 'Aún sin sincronizar',
    expired: 'No se sincronizó a tiempo',
    'clock-change': 'Cambio de hora',
    'clock-reset': 'Se reinició el reloj del anillo',
  },
  recovery: {
    name: 'Recuperación',
    meaning: 'Lo preparado que está tu cuerpo para el día, de 0 a 100.',
    source:
      'La puntuación de sueño de anoche aporta hasta 40 puntos. El pulso en reposo aporta hasta 30, y la VFC y la temperatura de la piel hasta 15 cada una, en comparación con tus 14 días anteriores. Si falta un dato, los demás se reparten sus puntos.',
    limits:
      'Es una estimación propia de Dawnring, sin validación clínica. Si no coincide con cómo te sientes, haz caso a tu cuerpo.',
  },
  sleepScore: {
    name: 'Puntuación de sueño',
    meaning: 'Cuánto y cómo dormiste, de 0 a 100.',
    source:
      'Es la media ponderada de seis partes. El máximo se logra con 8 horas de sueño, nada de tiempo en vela, 90 minutos de sueño profundo, 2 horas de sueño REM, dormirte en 20 minutos y una media de 4 horas entre despertares de 5 minutos o más. Menos de tres horas es una siesta y no se puntúa.',
    limits:
      'La puntuación depende de las fases que estima el anillo. El anillo rara vez indica cuánto tardaste en dormirte; esa parte toma entonces la media ponderada de las otras cinco.',
  },
  sleepStages: {
    name: 'Fases del sueño',
    meaning: 'Cuándo estuviste en vigilia o en sueño ligero, profundo o REM.',
    source: 'El anillo asigna una fase a cada minuto con un método que su fabricante no publica.',
    limits:
      'Un anillo no detecta la actividad cerebral, y no conocemos pruebas de este en un laboratorio del sueño. Las horas de dormirte y despertarte son más fiables que el reparto entre fases.',
  },
  overnightHr: {
    name: 'Pulso',
    meaning: 'Tu pulso mientras dormías. Suele bajar hacia la mitad de la noche.',
    source: 'El anillo ilumina tu dedo y cuenta tus pulsaciones cada cinco minutos.',
    limits: 'Un anillo flojo o una mano fría pueden causar huecos o alguna lectura errónea.',
  },
  heartRate: {
    name: 'Pulso',
    meaning: 'Cuántas veces late tu corazón en un minuto.',
    source:
      'El anillo ilumina tu dedo y cuenta tus pulsaciones cada cinco minutos. Una medición puntual dura 30 segundos y guarda el valor central.',
    limits:
      'Los picos breves entre lecturas no se registran. El movimiento, un anillo flojo o una mano fría pueden causar huecos o alguna lectura errónea. El anillo no detecta un ritmo irregular.',
  },
  restingHr: {
    name: 'Pulso en reposo',
    meaning:
      'Tu pulso en el momento de más calma. Si es más bajo de lo habitual, suele indicar un buen descanso.',
    source: 'Es la media de 30 minutos más baja de tu pulso durante el sueño principal.',
    limits:
      'Cenar tarde, el alcohol, el ejercicio intenso o sentirte mal pueden subirlo. Suele ser más bajo que el pulso en reposo medido de día.',
  },
  hrv: {
    name: 'Variabilidad cardíaca',
    meaning:
      'Cuánto varía el tiempo entre latidos (VFC). Si es más alta de lo habitual, suele indicar un buen descanso.',
    source:
      'El anillo da un valor por hora. Dawnring calcula la media de tu sueño principal y la compara con tus 14 días anteriores.',
    limits:
      'El fabricante no explica cómo se calcula, y en anillos similares los valores son irregulares y se mueven en una franja estrecha. Tómala como una aproximación y no la compares con otros dispositivos.',
  },
  spo2: {
    name: 'Oxígeno en sangre',
    meaning: 'Una estimación del oxígeno que transporta tu sangre (SpO₂).',
    source: 'El anillo lo estima con luz una vez por hora, o cuando haces una medición puntual.',
    limits:
      'Estos anillos marcan casi siempre entre el 96 y el 99 % y pueden pasar por alto una bajada real. Una lectura por hora no muestra pausas en la respiración. Si te falta el aire, busca atención médica diga lo que diga la cifra.',
  },
  breathingRate: {
    name: 'Respiración (estimada)',
    meaning: 'Una estimación de cuántas veces respiras por minuto mientras duermes.',
    source:
      'El anillo no la indica. Mientras descansas, el teléfono registra hasta dos minutos de pulso por hora y busca en él el ritmo de tu respiración.',
    limits:
      'El teléfono debe seguir conectado al anillo por la noche, y las horas perdidas no se recuperan. La estimación no se ha contrastado con una referencia en este anillo.',
  },
  temperature: {
    name: 'Temperatura de la piel',
    meaning: 'La temperatura de la piel de tu dedo.',
    source: 'El anillo toma una lectura cada 30 minutos.',
    limits:
      'No es tu temperatura corporal. Los valores del anillo se mueven en una franja estrecha, así que no los uses para saber si tienes fiebre.',
  },
  temperatureDeviation: {
    name: 'Temperatura nocturna',
    meaning: 'Cuánto más caliente o fría de lo habitual estuvo tu piel mientras dormías.',
    source:
      'El anillo toma una lectura cada 30 minutos. Dawnring calcula la media de tu sueño principal y la compara con tus 14 días anteriores.',
    limits:
      'Una habitación cálida, el alcohol o el ciclo menstrual pueden alterarla. No es tu temperatura corporal, así que no la uses para saber si tienes fiebre.',
  },
  stress: {
    name: 'Estrés',
    meaning:
      'La tensión de tu cuerpo según el anillo, de 0 a 100. Menos de 30 es calma, y 60 o más es un nivel alto.',
    source: 'El anillo da un valor cada 30 minutos. La cifra del día es su media.',
    limits:
      'El fabricante no explica cómo se calcula. No distingue la preocupación del entusiasmo, el café o el ejercicio.',
  },
  steps: {
    name: 'Pasos',
    meaning: 'Cuántos pasos has dado desde la medianoche.',
    source: 'El anillo cuenta los pasos a partir del movimiento de tu mano.',
    limits: 'Empujar un carrito puede ocultar pasos, y trabajar con las manos puede sumar algunos.',
  },
  distance: {
    name: 'Distancia',
    meaning: 'Una estimación de cuánto has caminado y corrido desde la medianoche.',
    source: 'El anillo la calcula a partir de tus pasos.',
    limits: 'No usa GPS ni mide tu zancada, y no incluye la bicicleta.',
  },
  calories: {
    name: 'Calorías activas',
    meaning: 'Una estimación de la energía que has gastado al moverte desde la medianoche.',
    source: 'El anillo las calcula a partir de tu movimiento con una fórmula de su fabricante.',
    limits:
      'Es una guía aproximada para comparar días y puede omitir el ejercicio con pocos pasos.',
  },
};
