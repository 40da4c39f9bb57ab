/** @file The Spanish sentences of a summary. */

import type { SummaryPhrases } from './Phrases';

export const esSummary: SummaryPhrases = {
  sentenceSeparator: ' ',
  // One o'clock takes the singular article, and "a. m." already ends with a period.
  correctGrammar: (sentence) => sentence.replace(/\blas (?=\**0?1:)/g, 'la ').replaceAll('..', '.'),
  units: {
    oneMinute: '1\u00a0min',
    minutes: '{minutes}\u00a0min',
    hours: '{hours}\u00a0h',
    hoursMinutes: '{hours}\u00a0h {minutes}\u00a0min',
    points: '{value}',
    percent: '{value}\u00a0%',
    bpm: '{value}\u00a0lpm',
    ms: '{value}\u00a0ms',
    breathsPerMin: '{value}\u00a0resp/min',
  },
  verdicts: {
    excellent: [
      'Una noche excelente.',
      'Descansaste muy bien.',
      'Una noche para repetir.',
      'Un descanso de calidad.',
      'Dormiste de maravilla.',
    ],
    good: [
      'Una buena noche.',
      'Descansaste bien.',
      'En conjunto, la noche fue bien.',
      'Dormiste bastante bien.',
    ],
    fair: ['Una noche con altibajos.', 'No estuvo mal, pero puede mejorar.', 'Una noche regular.'],
    low: ['Una noche difícil.', 'Esta vez faltó descanso.', 'No fue tu mejor noche.'],
  },
  totals: [
    'Dormiste **{asleep}** y sumaste **{score}** puntos.',
    'Tu puntuación fue de **{score}**, con **{asleep}** de sueño.',
    'El anillo registró **{asleep}** de sueño y tu puntuación quedó en **{score}**.',
    'Con **{asleep}** de sueño, obtuviste **{score}** puntos.',
  ],
  findings: {
    asleep: {
      above: [
        'Eso supone **{difference} más de sueño** que de costumbre.',
        'Sueles dormir {usual}, así que esta noche fue más larga.',
      ],
      below: [
        'Eso supone **{difference} menos de sueño** que de costumbre.',
        'Sueles dormir {usual}; esta vez, **{difference} menos**.',
      ],
    },
    onset: {
      above: [
        'Te dormiste a las {value}, **{difference} más tarde** de lo normal.',
        'El sueño llegó con **{difference} de retraso** respecto a tu hora habitual ({usual}).',
      ],
      below: [
        'Te dormiste a las {value}, **{difference} antes** de lo normal.',
        'El sueño llegó con **{difference} de adelanto** respecto a tu hora habitual ({usual}).',
      ],
    },
    deep: {
      above: [
        'Tuviste **{difference} más de sueño profundo** que en una noche típica.',
        'Destacó el sueño profundo: **{value}**, cuando sueles tener {usual}.',
      ],
      below: [
        'Tuviste **{difference} menos de sueño profundo** que en una noche típica.',
        'El sueño profundo se quedó en **{value}**, cuando sueles tener {usual}.',
      ],
    },
    rem: {
      above: [
        'La fase REM, la de los sueños, duró **{difference} más** de lo habitual.',
        'El sueño REM subió a **{value}**; lo típico en ti es {usual}.',
      ],
      below: [
        'La fase REM, la de los sueños, duró **{difference} menos** de lo habitual.',
        'El sueño REM bajó a **{value}**; lo típico en ti es {usual}.',
      ],
    },
    awake: {
      above: [
        'Pasaste **{value} en vela**, {difference} más que la mayoría de las noches.',
        'El sueño fue más entrecortado que otras veces, con **{value}** en vela.',
      ],
      below: [
        'Pasaste **{difference} menos en vela** que la mayoría de las noches.',
        'El sueño fue más continuo que otras veces, con **{difference} menos** en vela.',
      ],
    },
    restingHr: {
      above: [
        'Tu pulso en reposo subió a **{value}**; suele rondar {usual}.',
        'Tu corazón se relajó menos que otros días: **{value}** en reposo en vez de {usual}.',
      ],
      below: [
        'Tu pulso en reposo bajó a **{value}**; suele rondar {usual}.',
        'Tu corazón se relajó más que otros días: **{value}** en reposo en vez de {usual}.',
      ],
    },
    hrv: {
      above: [
        'La VFC pasó de tus {usual} habituales a **{value}**, algo que suele acompañar a una buena recuperación.',
        'Con **{value}**, tu VFC superó tu referencia de {usual}.',
      ],
      below: [
        'La VFC cayó de tus {usual} habituales a **{value}**; puede que tu cuerpo aún se esté recuperando.',
        'Con **{value}**, tu VFC no llegó a tu referencia de {usual}.',
      ],
    },
    spo2: {
      above: [
        'Tu media de oxígeno en sangre fue del **{value}**, por encima de tu {usual} habitual.',
      ],
      below: [
        'Tu media de oxígeno en sangre fue del **{value}**, por debajo de tu {usual} habitual.',
      ],
    },
    resp: {
      above: ['Respiraste más rápido que otras noches: unas **{value}** en vez de {usual}.'],
      below: ['Respiraste más despacio que otras noches: unas **{value}** en vez de {usual}.'],
    },
    temp: {
      above: ['Tu piel estuvo **{difference} más caliente** que en las últimas noches.'],
      below: ['Tu piel estuvo **{difference} más fría** que en las últimas noches.'],
    },
  },
  nothingUnusual: [
    'Nada se alejó mucho de lo habitual.',
    'Se pareció bastante a tus últimas noches.',
    'Está en línea con tus dos últimas semanas.',
  ],
  noBaseline: 'Con unas noches más sabré qué es lo habitual en ti.',
  strengths: [
    'Acumulaste {deep} de sueño profundo.',
    'Pasaste durmiendo el {efficiency} de la noche.',
    'El sueño REM ocupó {rem}.',
  ],
  weakestComponents: {
    duration: [
      'La duración fue lo que más puntos te restó.',
      'Dormir más tiempo es lo que más subiría el resultado.',
    ],
    efficiency: ['Lo que más restó fue dormir solo el {efficiency} de la noche.'],
    deep: [
      'El sueño profundo, con {deep}, fue lo que más restó.',
      'Donde más puedes ganar es en sueño profundo, que duró {deep}.',
    ],
    rem: [
      'El sueño REM, con {rem}, fue lo que más restó.',
      'Donde más puedes ganar es en sueño REM, que duró {rem}.',
    ],
    latency: ['Tardar {latency} en dormirte fue lo que más restó.'],
    restfulness: [
      'Lo que más restó fueron los despertares largos.',
      'Las interrupciones fueron lo que más bajó el resultado.',
    ],
  },
  suggestions: {
    keepRoutine: [
      'Mantén esta hora de levantarte, incluso en tus días libres.',
      'Sal a la luz del día y muévete un poco: te ayudará a volver a dormir bien.',
      'No hace falta cambiar nada: repite hoy la misma rutina.',
      'Acuéstate hoy a la misma hora: te está funcionando.',
      'Vale la pena repetir lo que hiciste antes de acostarte.',
    ],
    score: ['Acuéstate y levántate a horas parecidas, también en tus días libres.'],
    stages: ['Reserva tiempo para una noche completa, y así cada fase tendrá su turno.'],
    duration: [
      'Prueba a acostarte un poco antes esta noche.',
      'Decide ya a qué hora te acostarás y ponte un recordatorio.',
      'Si notas cansancio, mejor una siesta corta que un café tardío.',
    ],
    latency: [
      'Esta noche baja las luces y deja las pantallas un buen rato antes de acostarte.',
      'La luz natural al levantarte ayuda a que el sueño llegue a su hora.',
    ],
    deep: [
      'Algo de ejercicio, lejos de la hora de acostarte, suele favorecer el sueño profundo.',
      'Para dormir más profundamente, deja la cafeína para la primera mitad del día.',
    ],
    rem: [
      'La mayor parte del REM llega al final, así que no pongas la alarma antes de lo necesario.',
      'Levantarte a la misma hora y cenar sin alcohol protegen el sueño REM.',
    ],
    awakenings: [
      'Un cuarto fresco, oscuro y silencioso ayuda a dormir de un tirón.',
      'Para despertarte menos, bebe poco justo antes de acostarte.',
      'Si te despierta el ruido o la luz, prueba con tapones o un antifaz.',
    ],
    heartRate: [
      'Cenar antes y más ligero le da tiempo a tu corazón para calmarse.',
      'Tómate el día con más calma y deja un rato tranquilo antes de acostarte.',
    ],
    hrv: [
      'Hoy te conviene más el ejercicio suave que entrenar fuerte.',
      'Unos minutos de respiración lenta antes de acostarte ayudan a desconectar.',
    ],
    spo2: ['Comprueba que el anillo ajusta bien: si queda flojo, el oxígeno puede salir más bajo.'],
    breathing: ['Ventila el dormitorio y regálate una noche tranquila.'],
    temperature: ['Mantén el cuarto fresco y usa ropa de cama que no te dé calor ni frío.'],
  },
};
