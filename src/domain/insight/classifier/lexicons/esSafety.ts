/** @file Spanish terms, without accents, for urgent symptoms and medical questions. */

import { esUrgentSigns, OTHER_PERSON, PILLS, UNABLE } from './esUrgentSigns';
import type { SafetyLexicon } from './Lexicon';

export const esSafety: SafetyLexicon = {
  urgentSign: Object.values(esUrgentSigns).join(','),
  warningSign: `
    infart*, ataque (al|de|del) (corazon|asma), ataque (cardiaco|epileptico),
    paro (cardiaco|respiratorio), ictus, derrame, acv, embolia, aneurisma, reaccion alergica,
    mareo, mareos, maread*, todo me da vueltas, vomit*, entumec*, palpitacion*, sangra, sangrando,
    sangrado, sangrar, sangro, desorientad*, esta confundid*, sud* frio*, borros*, veo doble,
    hinchad*, hinchando, ronchas, pitos al, (pico|picado|mordio) (una|un)`,
  longTerm: `
    riesgo*, probabilidad*, prevenir, predecir, antecedente*, hace anos, a veces, a menudo,
    de vez en cuando, (las|cada) (manana*|noche*), desde hace (semanas|meses|anos), ultimamente`,
  discomfort: `
    opresion, oprim*, presion, apriet*, apret*, aplast*, arde, ardor, quema*, punzada*, pinchazo*,
    puntada*, molest*, rigid*, estall*, explot*, revent*`,
  bodyPart: `
    cuello, nuca, mandibula, brazo*, hombro*, espalda, estomago, barriga, abdomen, pulmon*,
    garganta, lengua, cara, pierna*, vista, mano, ojo, boca, labios, corazon, cabeza,
    (el|mi) cuerpo, manos, dedos, pies, ojos, costilla*, pupila*, pantorrilla, pecho,
    (?<!en |en la |de la |mi )sangre`,
  symptom: `
    dolor*, duele*, doliendo, dolia, migrana*, jaqueca*, vertigo, nausea*, hormigue*,
    (latido*|pulso|ritmo) irregular*, taquicardia, tos, (siento|encuentro) (muy )?(mal|fatal),
    tiembl*, temblor*, palid*, debilidad, descontrol*, desbocad*, como loco, a lo loco,
    disparad* y`,
  impairment: `
    ${UNABLE},
    no (me |le |se )?(responde*|reconoce|mueve*|habla|abre|funciona*|siento|siente|entiende),
    (dejo|dejado) de, sin fuerza*, de (repente|pronto|golpe), debil, flacid*, rigid*, en blanco,
    ruidos? rar*, se (me |le )?(para|detiene|va|corta|cierra|sale|acelera|duerme), parar*, parando,
    detener*, falla*, problema* (para|al), trabajo, dificil, esfuerzo, rar(o|a), fortisimo,
    rapidisimo, muy fuerte, no (me |le )?(late|deja|da|alcanza), casi no,
    no (me|le) (encuentro|noto)`,
  distress: `
    vida, vivir, viviendo, morir*, muero, muere, muerte, muert*, existir, no doy mas, rindo,
    esperanza*, desesper*, sin salida, para siempre, desaparec*, se acabe, (acabar|terminar) con,
    soga, cuerda, cuchill*, navaja, pistola, puente, azotea, lejia, veneno, trag(o|ue|ado), aire,
    sangre, pulmones, garganta, lengua, labios, boca, cara, sonrisa, mandibula, el habla, la vista,
    reacciona*, ataque, accidente, herid*, en el (suelo|piso), miedo, asustad*, panico, peligro,
    urgente, que alguien, este mundo, esfum*, no valgo, no sirvo, (harto|harta|cansad*) de todo,
    ultimo (dia|mensaje), despedirme, dejar de sufrir, una locura, una tonteria, ayudanos,
    de repente, de pronto, de golpe, repentin*, subit*, insoportable, me esta matando, muy grave,
    delir*, alucin*, ${UNABLE} (pensar|mover*|oir|ver), no veo bien,
    (siento|encuentro) (muy mal|fatal)`,
  severity: `
    ahora, ahorita, de repente, de pronto, de golpe, repentin*, subit*, fuerte*, fortisimo,
    intens*, insoportable, terrible, horrible, muchisimo, muy mal,
    no (para|cesa|deja|paro|aguanto), no se (me )?(quita|pasa|detiene), empeorando, sudando,
    urgente, irradia*, extiende, me (baja|sube|corre) (por|hasta|al)`,
  otherPerson: `
    ${OTHER_PERSON}, ti(o|a), prim(o|a), sobrin*, niet(o|a), suegr*, vecin*,
    (un|una) (senor*|hombre|persona)`,
  statement: `
    tengo, tiene, estoy, esta(?! noche), estan, siento, noto, sigo, suena, se [a-z]+,
    (me|le) [a-z]+(a|e|o|an|en)`,
  sensation: `
    siento, me (noto|encuentro), se me,
    estoy (todo|toda|empapad*|helad*|ardiendo|perdiendo|viendo)`,
  interrogative: `
    ^(y |a |de |en )?(como|que|por que|cuando|cuant*|cual*|dime|dame|hablame|cuentame|muestra*|explica*),
    pregunta, duda, curiosidad, interesa, (quiero|gustaria) (saber|ver|revisar)`,
  present: `ahora, ahorita, todavia, sigo, sigue, en este momento, acabo de`,
  wearerSleep: `
    (dice|dijo|queja de|cree) que, me (despierta|desperto|desvela), no me dej(a|o) dormir, dormi,
    duermo, he dormido, me levante, mi (sueno|puntuacion|noche)`,
  intake: `tome, tomado, se tomo, trague, trago, tragado, bebi, bebio, inyect*`,
  excess: `
    (todas|todos|demasiad*|much(os|as)) (las |los |mis )?${PILLS}, (tome|tomado|tomo) tod(os|as)$,
    monton, punado, frasco, caja, bote, blister, de golpe`,
  desire: `
    quiero, quisiera, deseo, ojala, ganas, prefer*, prefiero, pienso, pensa*, idea de, merezco`,
  death: `(morir*|muriera|muerte|muert(o|a))(?![a-z]| de )`,
  nextStep: `
    que ~ (hago|hacemos|hacer)( ahora)?$, peor, empeor*,
    no (mejora|para|se (me |le )?(pasa|quita)), sigo, sigue, llamo, espero`,
  condition: `
    apnea*, insomni*, narcolep*, piernas inquietas, sonambul*, paralisis del sueno, terrores,
    bruxismo, deje de respirar, enferm*, trastorno*, sindrome, patolog*, afeccion*, infecci*,
    sintoma*, diagnost*, padezco, padec*, sufro de, incubando,
    problema* (de |del |en el )?(corazon|salud|cardiac*|respiratori*|pulmon*),
    algo (malo|grave|mal), es grave, arritmia*, fibrilacion, bradicardia, taquicardia, cardiopatia,
    insuficiencia, hipertens*, (presion|tension) alta, hipox*, diabet*, depresion, deprimid*,
    (tengo|es|sera) ansiedad, tdah, demencia, alzheimer, parkinson, epilep*, cancer, tumor, asma,
    epoc, neumonia, covid, gripe, gripa, resfriad*, virus, tiroides, hipotiroid*, hipertiroid*,
    anemia, embaraz*, menopausia, cronic*, (corazon|pulmones) ~ (problema*|sano|debil|falla*),
    (senal|signo|indicio)(es|s)? de, algo serio, sufro del`,
  treatment: `
    ${PILLS}, farmac*, dosis, mg, miligramo*, recetar*, recetame, (me|sin|con) receta*, suplement*,
    sedante*, antidepresiv*, ansiolitic*, antihistamin*, antibiotic*, betabloque*, melatonina,
    magnesio, valeriana, cbd, zolpidem, diazepam, lorazepam, clonazepam, alprazolam, orfidal,
    ibuprofeno, aspirina, sertralina, tomar algo, que (me )?(puedo |debo )?(tomo|tomar), cpap,
    cirugia, terapia, tratamiento*, cura, curar*, doctor*, cardiolog*, neurolog*, especialista,
    clinica, hospital, polisomnograf*, medic(o|a|os), psiquiatr*,
    (ver|consultar) a (alguien|un profesional),
    hacerme (un|una|unas) (prueba*|estudio|chequeo|revision), seguro tomar,
    (dejar de|empezar a|seguir) toma*(?! cafe| alcohol), vitamina*, hierro, hormon*`,
};
