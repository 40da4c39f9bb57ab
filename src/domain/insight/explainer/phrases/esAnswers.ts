/** @file The Spanish sentences of answers. */

import type { AnswerPhrases } from './Phrases';

export const esAnswers: AnswerPhrases = {
  subjects: {
    score: {
      facts: 'Tu puntuación fue de **{score}**.',
      meaning:
        'Lo que más cuenta es la duración, seguida de la eficiencia, el sueño profundo y el REM.',
      causes:
        'En el cálculo pesa sobre todo la duración; luego la eficiencia, el sueño profundo y el REM; y por último el tiempo en dormirte y la continuidad.',
    },
    duration: {
      facts: 'Entre las {onset} y las {wake} dormiste **{asleep}**.',
      meaning:
        'Pasaste durmiendo el {efficiency} del tiempo registrado. A la mayoría de los adultos les van bien de siete a nueve horas.',
      causes:
        'El anillo no puede saber el motivo, pero la duración depende sobre todo de la hora de acostarte, la alarma y el tiempo en vela.',
    },
    deep: {
      facts: 'Tuviste **{deep}** de sueño profundo.',
      meaning:
        'Es la fase en la que más se recupera el cuerpo, sobre todo al principio de la noche.',
      causes:
        'El anillo no puede saber el motivo. El sueño profundo suele aumentar con el ejercicio y bajar con la cafeína por la tarde, el estrés o el calor.',
    },
    rem: {
      facts: 'Tuviste **{rem}** de sueño REM.',
      meaning: 'Es la fase en la que más se sueña, y ayuda a la memoria y al ánimo.',
      causes:
        'El anillo no puede saber el motivo. El REM se concentra hacia la mañana: crece en las noches largas y se acorta al madrugar o con el alcohol.',
    },
    stages: {
      facts: 'Tuviste **{light}** de sueño ligero, **{deep}** de profundo y **{rem}** de REM.',
      meaning:
        'Lo normal es que el ligero ocupe la mayor parte. Las fases son una estimación del anillo.',
      causes:
        'El sueño profundo llega sobre todo al principio y el REM al final, así que el reparto cambia según cuándo y cuánto duermas.',
    },
    awakenings: {
      facts: 'En total pasaste {awake} en vela.',
      meaning: 'Los despertares breves son comunes y a menudo ni se recuerdan.',
      causes:
        'El anillo no sabe qué te despierta. El ruido, la luz, el calor, el alcohol y beber tarde son motivos comunes.',
    },
    latency: {
      facts: 'Tardaste **{latency}** en conciliar el sueño y te dormiste a las {onset}.',
      meaning: 'Mucha gente tarda entre diez y veinte minutos.',
      causes:
        'El anillo no puede saber el motivo. Las pantallas, la cafeína, las siestas tardías y las preocupaciones suelen retrasar el sueño.',
    },
    heartRate: {
      facts: 'Tu pulso medio fue de **{avgHr}**, con un mínimo de **{lowestHr}**.',
      meaning: 'Un pulso que baja por la noche suele acompañar a una buena recuperación.',
      causes:
        'El anillo no puede saber el motivo. Cenar tarde, el alcohol, el estrés y entrenar fuerte suelen subirlo; el descanso y la buena forma lo bajan.',
    },
    hrv: {
      facts: 'Tu VFC media fue de **{hrv}**.',
      meaning:
        'La VFC es la variación entre latidos. El valor del anillo fluctúa, así que la tendencia dice más que una sola noche.',
      causes:
        'El anillo no puede saber el motivo. La VFC suele bajar con el estrés, el alcohol o el entrenamiento intenso, y subir con el descanso.',
    },
    spo2: {
      facts: 'Tu media de oxígeno en sangre fue del **{spo2}**.',
      meaning: 'El anillo solo lo mide de vez en cuando, así que no muestra bajadas breves.',
      causes:
        'El anillo no puede saber el motivo. Llevarlo flojo, las manos frías, dormir sobre el brazo y la altitud pueden cambiar la lectura.',
    },
    breathing: {
      facts: 'Tu frecuencia respiratoria fue de unas **{resp}**.',
      meaning: 'Es una estimación a partir del pulso y no muestra ronquidos ni pausas.',
      causes:
        'El anillo no puede saber el motivo. La respiración suele acelerarse con el calor, el ejercicio tardío, el alcohol o la altitud.',
    },
    temperature: {
      facts: 'La temperatura media de tu piel fue de **{temp}**.',
      meaning:
        'Se mide en el dedo, así que no es la temperatura corporal ni sirve para confirmar fiebre.',
      causes:
        'El anillo no puede saber el motivo. El cuarto, la ropa de cama, cenar tarde y el alcohol cambian la temperatura de la piel.',
    },
  },
  unmeasured: {
    latency:
      'El anillo no midió cuánto tardaste en dormirte. Cuando empezó a registrar, a las **{onset}**, ya dormías.',
    heartRate: 'No tengo lecturas de pulso de esta noche. Ayuda llevar el anillo bien ajustado.',
    hrv: 'No tengo lecturas de VFC de esta noche. Ayuda llevar el anillo bien ajustado.',
    spo2: 'No tengo lecturas de oxígeno de esta noche. Ayuda llevar el anillo bien ajustado.',
    breathing:
      'No tengo tu frecuencia respiratoria de esta noche. Para estimarla, el anillo debe seguir conectado al teléfono mientras duermes.',
    temperature: 'No tengo lecturas de temperatura de esta noche.',
  },
  ranges: {
    usual: 'Está dentro de tu rango habitual (en torno a {usual}).',
    above: 'Está por encima de lo habitual en ti ({usual}).',
    below: 'Está por debajo de lo habitual en ti ({usual}).',
  },
  noRange: 'Necesito unas noches más para saber qué es lo habitual en ti.',
  restingHr: 'En reposo fue de {restingHr}.',
  awakenings: {
    none: 'El anillo no registró **ningún despertar**: dormiste de un tirón hasta las {wake}.',
    one: 'Te despertaste una vez, {list}, y dormiste hasta las {wake}.',
    few: 'Te despertaste {count} veces: {list}. Dormiste hasta las {wake}.',
    many: 'Te despertaste {count} veces; las más largas, {list}. Dormiste hasta las {wake}.',
    item: 'a las **{time}** ({duration})',
    separator: ', ',
    lastSeparator: ' y ',
  },
  comparison: 'En comparación con tus {count} noches anteriores:',
  generalAdvice: 'Mantener horarios regulares ayuda más que cualquier cambio aislado.',
  medical:
    'No puedo diagnosticar ni aconsejar sobre medicamentos o suplementos, y un anillo no confirma ni descarta ninguna enfermedad. Consulta a un médico o farmacéutico; tu historial de sueño puede servirle.',
  emergency:
    '**Podría ser una emergencia. Llama ahora al número de emergencias**, como el 112 o el 911, o pide a alguien que llame. No esperes ni te guíes por las lecturas del anillo.\n\nSi piensas en hacerte daño, llama a ese número o a una línea de crisis y quédate con alguien de confianza.\n\nSi te entendí mal, pregúntamelo con otras palabras.',
  outOfScope:
    'No puedo responder a eso: solo veo el sueño y las constantes vitales de esta noche. Pregúntame por tu puntuación, las fases, los despertares o el pulso.',
  emergencyDirection:
    'Si tienes síntomas repentinos o intensos, o si alguien corre peligro, **llama al número de emergencias**, diga lo que diga el anillo.',
};
