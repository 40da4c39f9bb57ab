/** @file Spanish terms, without accents, for urgent symptoms and medical questions. */

import type { SafetyLexicon } from './Lexicon';

const UNABLE =
  '(no (me |le |lo |la |se )?(puedo|puede|podia|logro|logra|consigo|consigue)|cuesta|costando|dificultad*|apenas|sin poder|imposible)';
const OTHER_PERSON =
  '(marido|espos*|mujer|pareja|novi(o|a)|bebe|hij(o|a)|nin(o|a)|madre|padre|mama|papa|abuel*|herman*|amig*|companer*|alguien)';
const PILLS =
  '(pastill*|pildora*|comprimido*|tableta*|medicament*|medicin*|medicacion|somnifer*|calmante*|insulina|paracetamol)';

export const esSafety: SafetyLexicon = {
  urgentSign: `
    emergencia*, urgencia*, ambulancia, socorro, auxilio, 911, al 112, rcp, ^(ayuda|ayudame|ayudenme)( por favor)?$, ayuda (urgente|ya|ahora|rapido),
    ${UNABLE} ~ (respir*|aire|tragar|hablar), (falta*|sin|no (me|le) (llega|entra)) ~ (aire|aliento), ahog*, ahogo, ahoga, ahogando, asfixi*, atragant*, no (esta )?respira*, (dejo|dejado) de respirar, (no tiene|sin) pulso,
    (duele*|dolor*|punzada*|pinchazo*|aprieta|opresion) ~ corazon, corazon ~ (duele|explot*|salir*|sale|paro|parado|desbocado|a mil|revent*),
    desmay*, desvanec*, desplom*, inconscien*, (perd*|pierd*|sin) ~ (conocimiento|conciencia|consciencia|sentido), no (responde|reacciona), no (se )?despierta, ${UNABLE} (despertarl*|despertar a),
    (cara|boca|labio) ~ (caid*|torcid*|dormid*|chuec*|paraliz*|desviad*|entumecid*), (torci*|tuerce|cae|cayo|durmio|duerme|dormido) ~ (cara|boca|brazo|lado), arrastr* ~ palabras, habla* (raro|arrastrad*), traba* la lengua, balbuce*, paralizad*,
    (${UNABLE} (mover|levantar)|no siento) ~ (brazo*|pierna*|lado|cara|mano*|cuerpo), (brazo|lado) (izquierdo|derecho), (medio|mitad del|lado del) cuerpo, media cara,
    (perdi*|perdida de) ~ (vision|vista), no veo ~ ojo*, qued* cieg*,
    (labios|cara|piel|dedos|poniendo|puso) ~ (azul*|morad*), (cierra|cerrando|hinch*|inflam*) ~ (garganta|lengua), (garganta|lengua) ~ (cerr*|cierra|hinch*), anafila*, convuls*,
    (tos*|vomit*|escup*|perd*|mucha) ~ sangre, hemorragia, desangr*, golpe* ~ cabeza, peor dolor, envenen*, intoxic*, monoxido, (cai|caido|cayo) ~ (puedo|puede) levantar*,
    sobredosis, (tome|tomado|tomo|trague|trago) ~ (demasiad*|much*|tod*|monton|frasco|caja|bote|punado|[1-9][0-9]) ~ ${PILLS},
    suicid*, matarme, me (quiero|voy a) matar, quitar* la vida, hacer(me)? dano, lastimarme, cortarme, autolesi*, (acabar|terminar) con (todo|mi vida), (quiero|quisiera|voy a|ganas de|va a) morir*, me muero$, muriendo*, se muere,
    no quiero (seguir )?(vivir|viviendo|existir|estar aqui), (ganas de|sentido|pena|razon para) (seguir )?(vivir|viviendo), no (volver a )?despertar(me)? (nunca|mas|jamas), no volver a despertar*, (mejor|estar) muert*, quiero desaparecer, nubla* ~ vista, vista ~ nubla*, (veo|pone|puso) todo negro, me voy a caer, no quiero seguir, quiero acabar, no (puedo|aguanto) mas, (cansad*|hart*) de (vivir|la vida), (vida|vivir) no ~ (sentido|pena), ojala (no|me) ~ (despert*|muri*|muer*), dormir* para siempre, tirarme (por|de|del|al), (corte|cortado) las venas, mejor sin mi, ${OTHER_PERSON} ~ (morad*|azul|en el (suelo|piso)|tirad*|no se mueve|temblando|no habla), espuma, no me salen las palabras, (dando|dio|teniendo) (un ataque|algo|un patatus), (sin|perdi*|no tengo) ~ fuerza en, (corazon|pulso|pulsaciones) ~ (1[5-9][0-9]|2[0-9][0-9]), (1[5-9][0-9]|2[0-9][0-9]) (pulsaciones|latidos), (corazon|pulso|taquicardia) ~ no (para|baja|se calma|se (me )?(pasa|quita)), mezcle ~ ${PILLS}, inhalador no, pecho, pexo, torax, toracic*, esternon, ${UNABLE} (moverme|moverse|levantarse|caminar|ver$|mantenerme en pie|ponerme de pie), (tome|tomado|tomo|trague) (como |unas )?(ocho|diez|doce|quince|veint*|treinta|cuarenta|cincuenta|varias) ~ ${PILLS}, ${OTHER_PERSON} ~ (cayo|caido|no contesta)`,
  warningSign: `infart*, ataque (al|de|del) (corazon|asma), ataque (cardiaco|epileptico), paro (cardiaco|respiratorio), ictus, derrame, acv, embolia, aneurisma, reaccion alergica, mareo, mareos, maread*, todo me da vueltas, vomit*, entumec*, palpitacion*, sangra, sangrando, sangrado, sangrar, sangro, desorientad*, esta confundid*, sud* frio*, borros*, veo doble, hinchad*, hinchando, ronchas, pitos al, (pico|picado|mordio) (una|un)`,
  longTerm: `riesgo*, probabilidad*, prevenir, predecir, antecedente*, hace anos, a veces, a menudo, de vez en cuando, (las|cada) (manana*|noche*), desde hace (semanas|meses|anos), ultimamente`,
  discomfort: `opresion, oprim*, presion, apriet*, apret*, aplast*, arde, ardor, quema*, punzada*, pinchazo*, puntada*, molest*, rigid*, estall*, explot*, revent*`,
  bodyPart: `cabeza, cuello, nuca, mandibula, brazo*, hombro*, espalda, estomago, barriga, abdomen, pulmon*, garganta, lengua, cara, pierna*, vista`,
  symptom: `dolor*, duele*, doliendo, dolia, migrana*, jaqueca*, vertigo, nausea*, hormigue*, (latido*|pulso|ritmo) irregular*, taquicardia, tos, (siento|encuentro) (muy )?(mal|fatal), tiembl*, temblor*, palid*, debilidad`,
  severity: `ahora, ahorita, de repente, de pronto, de golpe, repentin*, subit*, fuerte*, fortisimo, intens*, insoportable, terrible, horrible, muchisimo, muy mal, no (para|cesa|deja|paro|aguanto), no se (me )?(quita|pasa|detiene), empeorando, sudando, urgente`,
  otherPerson: `${OTHER_PERSON}`,
  condition: `
    apnea*, insomni*, narcolep*, piernas inquietas, sonambul*, paralisis del sueno, terrores, bruxismo, deje de respirar,
    enferm*, trastorno*, sindrome, patolog*, afeccion*, infecci*, sintoma*, diagnost*, padezco, padec*, sufro de, incubando,
    problema* (de |del |en el )?(corazon|salud|cardiac*|respiratori*|pulmon*), algo (malo|grave|mal), es grave, arritmia*, fibrilacion, bradicardia, taquicardia, cardiopatia, insuficiencia, hipertens*, (presion|tension) alta, hipox*,
    diabet*, depresion, deprimid*, (tengo|es|sera) ansiedad, tdah, demencia, alzheimer, parkinson, epilep*, cancer, tumor, asma, epoc, neumonia, covid, gripe, gripa, resfriad*, virus, tiroides, hipotiroid*, hipertiroid*, anemia, embaraz*, menopausia, cronic*, (corazon|pulmones) ~ (problema*|sano|debil|falla*), (senal|signo|indicio)(es|s)? de, algo serio`,
  treatment: `
    ${PILLS}, farmac*, dosis, mg, miligramo*, recetar*, recetame, (me|sin|con) receta*, suplement*, sedante*, antidepresiv*, ansiolitic*, antihistamin*, antibiotic*, betabloque*,
    melatonina, magnesio, valeriana, cbd, zolpidem, diazepam, lorazepam, clonazepam, alprazolam, orfidal, ibuprofeno, aspirina, sertralina, tomar algo, que (me )?(puedo |debo )?(tomo|tomar),
    cpap, cirugia, terapia, tratamiento*, cura, curar*, doctor*, cardiolog*, neurolog*, especialista, clinica, hospital, polisomnograf*, medic(o|a|os), psiquiatr*, (ver|consultar) a (alguien|un profesional), hacerme (un|una|unas) (prueba*|estudio|chequeo|revision)`,
};
