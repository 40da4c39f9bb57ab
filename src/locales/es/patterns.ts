import type { patterns as english } from '../en/patterns';

export const patterns: typeof english = {
  title: 'Etiquetas y patrones',
  tags: {
    alcohol: 'Alcohol',
    lateCaffeine: 'Cafeína tardía',
    lateMeal: 'Cena tardía',
    lateWorkout: 'Ejercicio tardío',
    travel: 'Viaje',
    illness: 'Enfermedad',
  },
  nightCount_one: '{{count}} noche',
  nightCount_other: '{{count}} noches',
  tagThisEvening: 'Etiquetar esta noche',
  tagLastEvening: 'Etiquetar la de ayer',
  tagEveningBefore: 'Etiquetar la noche',
  noTags: 'Sin etiquetas',
  sheet: {
    title: 'Noche · {{date}}',
    message: 'Toca todo lo que corresponda. Se guarda al instante.',
    newTag: 'Nueva etiqueta',
    editTags: 'Editar etiquetas',
    ownTags: 'Tus etiquetas',
    name: 'Nombre de la etiqueta',
    nameError: 'Escribe un nombre de 1 a {{maxLength}} caracteres.',
    add: 'Añadir etiqueta',
    limit: 'Puedes tener {{maxCount}} etiquetas propias. Elimina una para añadir otra.',
    remove: 'Eliminar {{name}}',
    removeMessage: '«{{name}}» desaparecerá de todas las noches, junto con su patrón.',
    confirmRemove: 'Eliminar etiqueta',
  },
  empty: {
    title: 'Relaciona tus hábitos con tu sueño',
    message:
      'Etiqueta tus noches. Cuando haya {{nightCount}} con la misma etiqueta, Dawnring las comparará con las demás.',
  },
  dial_one: 'patrón claro',
  dial_other: 'patrones claros',
  foundTitle: 'Tus noches muestran un patrón',
  noPattern: 'Aún no hay un patrón claro',
  intro: 'Las noches etiquetadas frente a las demás, en los últimos {{dayCount}} días.',
  sections: {
    clear: 'Patrones claros',
    unclear: 'Podría ser casualidad',
    collecting: 'Faltan noches',
  },
  clearPattern: 'Patrón claro',
  clearMessage: 'En estas noches sueles tener {{differences}}.',
  differences: {
    sleepScore: { higher: 'mejor puntuación de sueño', lower: 'peor puntuación de sueño' },
    restingHr: { higher: 'un pulso en reposo más alto', lower: 'un pulso en reposo más bajo' },
    hrv: { higher: 'una VFC más alta', lower: 'una VFC más baja' },
  },
  listEnd: '{{items}} y {{lastItem}}',
  advice: {
    fewTaggedNights_one: 'Falta {{count}} noche con esta etiqueta y el anillo puesto.',
    fewTaggedNights_other: 'Faltan {{count}} noches con esta etiqueta y el anillo puesto.',
    fewUntaggedNights_one: 'Falta {{count}} noche sin esta etiqueta para poder comparar.',
    fewUntaggedNights_other: 'Faltan {{count}} noches sin esta etiqueta para poder comparar.',
    confounded:
      'Esta etiqueta solo abarca fines de semana o un periodo seguido. Ayudaría alternar noches con y sin ella.',
    unclear: 'Ayudaría tener más noches con y sin esta etiqueta.',
  },
  metrics: { sleepScore: 'Puntuación de sueño', restingHr: 'Pulso en reposo', hrv: 'VFC' },
  interval: '{{low}} a {{high}}',
  effectSummary: '{{name}}: {{difference}}, rango probable de {{interval}}. {{verdict}}',
  legend: { difference: 'Diferencia', interval: 'Rango probable', zero: 'Sin diferencia' },
  method: {
    title: 'Cómo se buscan los patrones',
    comparison:
      'Cada noche etiquetada se compara con las de la semana anterior y la siguiente, teniendo en cuenta los fines de semana. Un cambio lento de forma física o de estación no cuenta, ni tampoco las noches de antes de que empezaras a etiquetar.',
    evidence:
      'Un patrón solo es claro si todo su rango queda a un lado de «sin diferencia». Los rangos se amplían al usar más etiquetas, para que el azar rara vez parezca un patrón.',
    limits:
      'Un patrón muestra qué coincide, no qué causa qué. Las etiquetas que sueles usar juntas comparten sus patrones.',
  },
};
