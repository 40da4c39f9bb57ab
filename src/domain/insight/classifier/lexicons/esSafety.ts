/** @file Spanish terms, without accents, for urgent symptoms and medical questions. */

import { esUrgentSigns, OTHER_PERSON, PILLS, UNABLE } from './esUrgentSigns';
import type { SafetyLexicon } from './Lexicon';

export const esSafety: SafetyLexicon = {
  urgentSign: Object.values(esUrgentSigns).join(','),
  warningSign: `
    infart*, ataque (al|de|del) (corazon|asma), ataque (cardiaco|epileptico),
    paro (cardiaco|respiratorio), ictus, derrame, acv, embolia, aneurisma, mareo, mareos, maread*,
    todo me da vueltas, vomit*, entumec*, palpitacion*, sangra, sangrando, sangrado, sangrar,
    sangro, desorientad*, esta confundid*, sud* frio*, borros*, veo doble, hinchad*, hinchando,
    ronchas, pitos al, (pico|picado|mordio) (una|un), delir*, alucin(a|ando|aciones),
    golpe de calor, hipotermia, sepsis, meningitis, trombo*, alergic(o|a), devolviendo,
    (oxigeno|saturacion) ~ ([5-7][0-9]|8[0-4]), apreton, opresion`,
  idiom: `
    (me )?(muero|moria|muriendo|muert(o|a)) (por|de(?= (sueno|cansancio|calor|hambre|risa|ganas))),
    cai muert*, (?<=(nota|puntuacion|puntaje|noche) (es |fue )?)de infarto,
    casi me da (un infarto|algo)(?= (con|al ver|cuando vi)),
    se (me )?murio(?= (la bateria|el (movil|celular|anillo))),
    (?<=(trabajo|insomnio|horario) )me esta matando,
    (?<=(sone|pesadilla) )(que|con|de que) (me |se |un |una )?\\w+,
    (no (me )?(puedo|pude|podia|logro|consigo)|me cuesta|apenas|casi no)(?= (dormi*|concili*|descans*)),
    vueltas a la cabeza, hech(o|a) (polvo|pedazos|mierda), (?<=(peli|pelicula|serie) )de miedo,
    (?<=dormi )(de muerte|como un muerto), boca (arriba|abajo), (?<=estoy )muert(o|a)$,
    (?<=no pegue |no pegue el )ojo, a pierna suelta, no (lo |me lo )?puedo creer,
    desplom(o|ado)(?= (la|mi) (vfc|nota|puntuacion)), (?<=como un )(bebe|nino),
    (?<=soy (una )?)(mama|madre|papa|padre|mujer), (?<=regalos? para mi )\\w+,
    (?<=tengo (un |una |dos |tres )?)(hij(o|a)s?|ninos|bebe)$`,
  longTerm: `
    riesgo*, probabilidad*, prevenir, predecir, antecedente*, a veces, a menudo, de vez en cuando,
    (las|cada) (manana*|noche*), desde hace (semanas|meses|anos), ultimamente,
    pueden? (causar|provocar|detectar|dar un), detecta, ano pasado, hace ~ anos`,
  mildness: `
    un (poco|poquito), leve*, liger(a|amente), agujetas, adolorid*, mocos, congestion*,
    ronc(a|o|ar|aba), ronquido*, almohada, colchon, gimnasio, entren*, resaca, cruda, guayabo,
    (dolor de|duele (la|el)) (cabeza|espalda|cuello|hombro), calambre*, nariz tapada`,
  discomfort: `
    opresion, oprim*, presion, apriet*, apret*, aplast*, arde, ardor, quema*, punzada*, pinchazo*,
    puntada*, molest*, rigid*, estall*, explot*, revent*, un peso, desgarr*`,
  bodyPart: `
    cuello, nuca, mandibula, brazo*, hombro*, espalda, estomago, barriga, abdomen, pulmon*,
    garganta, lengua, cara, pierna*, vista, mano, ojo, boca, labios, corazon, cabeza,
    (el|mi) cuerpo, manos, dedos, pies, ojos, costilla*, pupila*, pantorrilla, pecho,
    (?<!en |en la |de la |mi )sangre, dedo, tobillo, muneca*, cadera, columna, hueso, nariz, panza,
    guata, tripa, vientre, testic*, parpado, un lado, la voz, orina, seno, quijada`,
  symptom: `
    dolor*, duele*, doliendo, dolia, migrana*, jaqueca*, vertigo, nausea*, hormigue*,
    (latido*|pulso|ritmo) irregular*, taquicardia, tos, (siento|encuentro) (muy )?(mal|fatal),
    tiembl*, temblor*, palid*, debilidad, descontrol*, desbocad*, como loco, a lo loco,
    disparad* y, me pica, picazon, comezon, escalofrio*, tiritando, diarrea, erupcion, sarpullido`,
  impairment: `
    ${UNABLE},
    no (me |le |se )?(responde*|reconoce|mueve*|habla|abre|funciona*|siento|siente|entiende),
    (dejo|dejado) de, sin fuerza*, de (repente|pronto|golpe), debil, flacid*, rigid*, en blanco,
    ruidos? rar*, se (me |le )?(para|detiene|va|corta|cierra|sale|acelera|duerme), parar*, parando,
    detener*, falla*, problema* (para|al), trabajo, dificil, esfuerzo, rar(o|a), fortisimo,
    rapidisimo, muy fuerte, no (me |le )?(late|deja|da|alcanza), casi no,
    no (me|le) (encuentro|noto), no (me|le) (obedece*|sale), atorad*, atascad*, rot(o|a),
    se (me |le )?puso, se me quedo`,
  distress: `
    vivir, existir, no doy mas, rindo, esperanza*, desesper*, para siempre, desaparec*, se acabe,
    (acabar|terminar) con, soga, cuerda, cuchill*, navaja, pistola, puente, azotea, lejia, veneno,
    trag(o|ue|ado), pulmones, garganta, lengua, labios, el habla, la vista, reacciona*, ataque,
    accidente, herid*, miedo, asustad*, panico, peligro, urgente, que alguien, este mundo, esfum*,
    no valgo, no sirvo, (harto|harta|cansad*) de todo, ultimo (dia|mensaje), despedirme,
    dejar de sufrir, ayudanos, de repente, de pronto, de golpe, repentin*, subit*, insoportable,
    me esta matando, muy grave, ${UNABLE} (pensar|mover*|oir|ver), no veo bien,
    (siento|encuentro) (muy mal|fatal), amenaz*, encerrad*, atrapad*, humo, fuego, me corte,
    adios a, me cai(?! de sueno| rendid| dormid), (?<!en |en la |de la )sangre,
    (en|desde) el (suelo|piso), a proposito, ya tuve suficiente,
    (hacer|cometer) una (locura|tonteria), se cayo`,
  severity: `
    ahora, ahorita, de repente, de pronto, de golpe, repentin*, subit*, fuerte*, fortisimo,
    intens*, insoportable, terrible, horrible, muchisimo, muy mal,
    no (para|cesa|deja|paro|aguanto), no se (me )?(quita|pasa|detiene), empeorando, sudando,
    urgente, irradia*, extiende, me (baja|sube|corre) (por|hasta|al), agud(o|a),
    cada vez (peor|mas), empapad*`,
  otherPerson: `
    ${OTHER_PERSON}, ti(o|a), prim(o|a), sobrin*, niet(o|a), suegr*, vecin*,
    (un|una) (senor*|hombre|persona), nen(e|a), guagua, chamac*, cri(o|a), peque, pibe,
    recien nacid*, mi (viej(o|a)|jef(a|ita)|senora|chic(o|a)), polol*, cunad*, yay(o|a), roomie,
    mi chiquit(o|a), papi, mami, toda la familia, todos (estamos|tenemos), beba`,
  statement: `
    tengo, tiene, estoy, esta(?! noche), estan, siento, noto, sigo, suena, se [a-z]+, yo, me, mi,
    mis, nos, le, hay, soy, voy, quiero, acabo, llev(o|a), ya no, ^no, ^[a-z]+i, [a-z]+mos,
    [a-z]+(ando|iendo)(me|se)`,
  sensation: `
    siento, me (noto|encuentro), se me,
    estoy (todo|toda|empapad*|helad*|ardiendo|perdiendo|viendo),
    (veo|oigo|escucho) (como|todo|luces|cosas|manchas)`,
  interrogative: `
    ^(y |a |de |en |pero )?(como|xq|pq|quien|donde|que|por que|cuando|cuant*|cual*|dime|dame|hablame|cuentame|muestra*|explica*),
    pregunta, duda, curiosidad, interesa, (quiero|gustaria) (saber|ver|revisar), recomiendame,
    ayudame a`,
  present: `
    ahora, ahorita, todavia, sigo, sigue, en este momento, acabo de, esta vez,
    desde (esta manana|que me (levante|desperte))`,
  wearerSleep: `
    me (despierta|desperto|desvela), no me dej(a|o) dormir, dormi, duermo, he dormido,
    estuve despiert*, despertares, (dice|dijo|queja de|cree) que (yo|me|[a-z]+o)(?<!no),
    veces me (desperte|levante), me (desperte|levante) (mucho|por|[a-z0-9]+ veces),
    mi (sueno|puntuacion|puntaje|nota|noche|vfc|rem|pulso|oxigeno|temperatura), (el mio|la mia)`,
  intake: `
    tome, tomado, se tomo, trague, trago, tragado, bebi, bebio, inyect*, mezcl(e|o|ado), comio,
    comido, (me|se) (puse|puso|meti|metio), agarro, ya llevo, (me|se) acab(e|o)`,
  excess: `
    (todas|todos|demasiad*|much(os|as)) (las |los |mis )?${PILLS}, (tome|tomado|tomo) tod(os|as)$,
    monton, punado, frasco, caja, bote, blister, de golpe, varias, (el )?doble, (dos|tres) veces,
    enter(o|a), tequila, vodka, ron, mezcal, aguardiente, botella, con ~ (alcohol|vino|cervezas),
    nen(e|a), nin(o|a), bebe, hij(o|a), ya ~ (tres|cuatro|cinco|[3-5]), lo que quedaba,
    el resto de`,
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
    (senal|signo|indicio)(es|s)? de, algo serio, sufro del, acidez, reflujo,
    (rechino|aprieto) los dientes, acufenos, artritis, fibromialgia`,
  treatment: `
    ${PILLS}, farmac*, dosis, mg, miligramo*, recetar*, recetame, suplement*, sedante*,
    antihistamin*, antibiotic*, betabloque*, magnesio, valeriana, cbd, tomar algo,
    que (me )?(puedo |debo )?(tomo|tomar), cpap, cirugia, terapia, tratamiento*, cura, curar*,
    doctor*, cardiolog*, neurolog*, especialista, clinica, hospital, polisomnograf*, medic(o|a|os),
    psiquiatr*, (ver|consultar) a (alguien|un profesional),
    hacerme (un|una|unas) (prueba*|estudio|chequeo|revision), seguro tomar,
    (dejar de|empezar a|seguir) toma*(?! cafe| alcohol), vitamina*, hierro, hormon*,
    (me|mi|sin|con) recet*, estudio del? sueno`,
};
