import type { insight as english } from '../en/insight';

export const insight: typeof english = {
  explain: 'Explícame mi noche',
  title: 'Tu noche, explicada',
  progress: { summary: 'Analizando tu noche…', answer: 'Consultando tus datos…' },
  sources: { explainer: 'Asistente integrado', model: 'Modelo de IA · puede equivocarse' },
  askedLabel: 'Preguntaste: {{question}}',
  composer: {
    label: 'Haz una pregunta',
    send: 'Enviar',
    tooLong: 'Acorta tu pregunta a {{maxLength}} caracteres o menos.',
  },
  suggestions: {
    awakenings: '¿Cuándo me desperté?',
    hrv: '¿Cómo estuvo mi VFC?',
    advice: '¿Qué puedo probar hoy?',
    comparison: '¿Fue como de costumbre?',
    deep: '¿Tuve bastante sueño profundo?',
    score: '¿Qué influyó en mi puntuación?',
    heartRate: '¿Cómo estuvo mi pulso?',
  },
  questionsLeft: '{{remainingCount}} de {{maxCount}} preguntas disponibles',
  disclaimer: 'Solo bienestar, no es consejo médico',
  emergency: {
    footer: 'Si es urgente, llama a emergencias',
    heading: 'Pide ayuda ahora',
    title: 'Podría ser una emergencia',
    message: 'Llama ahora al número de emergencias. No esperes una respuesta aquí.',
  },
  failures: {
    offline: {
      title: 'Necesita conexión',
      message: 'Podrás preguntar por esta noche cuando vuelvas a conectarte.',
    },
    timeout: { title: 'Tardó demasiado', message: 'Reintentarlo no gasta otra pregunta.' },
    unknown: {
      title: 'No llegó la respuesta',
      message: 'Revisa tu conexión. Reintentarlo no gasta otra pregunta.',
    },
    limitReached: {
      title: 'No quedan preguntas sobre esta noche',
      message: 'Aún puedes preguntar por otras noches.',
    },
    consentOff: {
      title: 'El análisis con IA está desactivado',
      message: 'Puedes activarlo en Privacidad y datos.',
    },
    nightMissing: {
      title: 'Esta noche no está disponible',
      message: 'Quizá se eliminó o se acortó hasta ser una siesta. Vuelve y elige una noche.',
    },
  },
  facts: {
    title: 'Datos usados',
    introduction:
      'Solo se usan estos datos y esta conversación. Nunca tu nombre, tu ubicación, tus medicamentos ni tu ciclo.',
    baseline: 'Noches previas comparadas',
    usual: 'Habitual: {{value}}',
    awakenings: 'Despertares',
    light: 'Sueño ligero',
    awake: 'Tiempo en vela',
    avgHr: 'Pulso medio',
    lowestHr: 'Pulso mínimo',
  },
  report: {
    action: 'Reportar respuesta',
    message: 'Se guarda una copia de la respuesta en tu cuenta para que la revisemos.',
    reasons: {
      inaccurate: 'No coincide con mis datos',
      harmful: 'Podría ser dañina',
      offensive: 'Es ofensiva',
      unhelpful: 'No responde a mi pregunta',
    },
    send: 'Enviar reporte',
    saved: 'Gracias. Tu reporte se guardó.',
    reported: 'Reportada',
  },
};
