/** @file Spanish terms, without accents, that are urgent without further context. */

import { GENERIC_DRUG } from './enUrgentSigns';
import type { UrgentSigns } from './Lexicon';

export const UNABLE =
  '(no (me |le |lo |la |se )?(puedo|puede|pueda|podia|logro|logra|consigo|consigue)|cuesta|costando|dificultad*|apenas|sin poder|imposible)';
export const OTHER_PERSON =
  '(marido|espos*|mujer|pareja|novi(o|a)|bebe|hij(o|a)|nin(o|a)|madre(?! mia)|padre|mama|papa|abuel*|herman*|amig*|companer*|(?<! a )alguien)';
export const PILLS = `(pastill*|pildora*|comprimido*|tableta*|medicament*|medicin*|medicacion|somnifer*|calmante*|antidepresiv*|ansiolitic*|capsula*|gomitas|pastis|remedios|orfidal*|rivotril|${GENERIC_DRUG})`;
const LARGE_COUNT =
  '([6-9]|[1-9][0-9]|seis|siete|ocho|nueve|diez|doce|quince|veint*|treinta|cuarenta|cincuenta)';

export const esUrgentSigns: UrgentSigns = {
  callForHelp: `
    emergencia*, urgencia*, ambulancia, socorro, auxilio, 911, al 112, rcp,
    ayuda (urgente|ya|ahora|rapido), (ir|voy|llev*) (al hospital|a la guardia),
    ^(por favor )?(ayuda|ayudame|ayudenme)( (ayuda|por favor|porfa))*$`,
  breathing: `
    ${UNABLE} ~ (respir*|aire|tragar|hablar),
    (falta*|sin|no (me|le) (llega|entra)) ~ (aire|aliento), ahog*, ahogo, ahoga, ahogando, asfixi*,
    atragant*, no (esta )?respira*, (dejo|dejado) de respirar,
    (labios|cara|piel|dedos|las unas|poniendo|puso) ~ (azul*|morad*), inhalador no, necesito aire,
    respira (muy|mal|raro|poco|con), (oxigeno|saturacion) (esta|marca) ~ [5-8][0-9],
    (sin|falta*|corta*|va) (la )?respiracion, asma ~ (fuerte|mal|fea|peor),
    crisis (de asma|asmatica), jade(o|a|ando)`,
  heart: `
    (no tiene|sin) pulso, (duele*|dolor*|punzada*|pinchazo*|aprieta|opresion) ~ corazon,
    corazon ~ (duele|explot*|salir*|sale|paro|parado|desbocado|a mil|revent*),
    (corazon|pulso|pulsaciones) ~ (1[5-9][0-9]|2[0-9][0-9]),
    (1[5-9][0-9]|2[0-9][0-9]) (pulsaciones|latidos),
    (corazon|pulso|taquicardia) ~ no (para|baja|se calma|se (me )?(pasa|quita)), pecho, pexo,
    torax, toracic*, esternon, (presion|tension) ~ (1[89][0-9]|2[0-9][0-9]),
    (azucar|glucosa|glucemia) ~ ([1-5][0-9]|[4-9][0-9][0-9]),
    pulso (esta )?(de|en|a) (2[0-9]|3[0-5])`,
  consciousness: `
    desmay*, desvanec*, desplom*, inconscien*,
    (perd*|pierd*|sin) ~ (conocimiento|conciencia|consciencia|sentido), no (responde|reacciona),
    no (se )?despierta, ${UNABLE} (despertarl*|despertar a), convuls*, nubla* ~ vista,
    vista ~ nubla*, (veo|pone|puso) todo negro, me voy a caer,
    ${OTHER_PERSON} ~ (morad*|azul|en el (suelo|piso)|tirad*|no se mueve|temblando|no habla),
    espuma, (dando|dio|teniendo) (un ataque|algo|un patatus),
    ${UNABLE} (moverme|moverse|levantarse|caminar|ver$|mantenerme en pie|ponerme de pie),
    ${OTHER_PERSON} ~ (cayo|caido|no contesta), no (contesta|vuelve en si),
    (siento|creo) que me (voy|apago|caigo|pierdo)$, me estoy (yendo|apagando),
    que ~ ${OTHER_PERSON} (despierte|reaccione)`,
  stroke: `
    (cara|boca|labio) ~ (caid*|torcid*|dormid*|chuec*|paraliz*|desviad*|entumecid*),
    (torci*|tuerce|cae|cayo|durmio|duerme|dormido) ~ (cara|boca|brazo|lado), arrastr* ~ palabras,
    habla* (raro|arrastrad*), traba* la lengua, balbuce*, paralizad*,
    (${UNABLE} (mover|levantar)|no siento) ~ (brazo*|pierna*|lado|cara|mano*|cuerpo),
    (brazo|lado) (izquierdo|derecho), (medio|mitad del|lado del) cuerpo, media cara,
    (perdi*|perdida de) ~ (vision|vista), no veo ~ ojo*, qued* cieg*, peor dolor,
    no me salen las palabras, (sin|perdi*|no tengo) ~ fuerza en,
    (estall*|explot*|revent*) ~ cabeza, cabeza ~ (estall*|explot*|revent*),
    veo ~ (cortina|sombra|la mitad)`,
  allergyOrFever: `
    (cierra|cerrando|hinch*|inflam*) ~ (garganta|lengua),
    (garganta|lengua) ~ (cerr*|cierra|hinch*), anafila*, fiebre de 4[0-2], 4[0-2] de fiebre`,
  injury: `
    hemorragia, desangr*, (cai|caido|cayo) ~ (puedo|puede) levantar*, electrocut*,
    (agua|aceite) hirviendo, quemadura*, apunal*, balazo, (me|le) dispararon,
    (heces|caca|popo) negr*, (golpe*|[a-z]+azo|pegue|pego|abri) ~ cabeza,
    (tos*|vomit*|escup*|perd*|orin*|mucha) ~ (sangre|coagulos), (corte|herida) profund*`,
  hazard: `
    choc(ar|amos|aron), choque, atropell*, accidente de, incendio, (hay|llen* de|huele a) humo,
    (fuga de|huele a|olor a|estufa de|calentador de) gas, brasero,
    (me|nos) (volvio a |va a |quiere |esta )(pegar|pegando|golpe*|matar),
    me (violo|violaron|estrangul*), (mordio|pico) ~ (serpiente|vibora|culebra|alacran|escorpion),
    voces ~ dicen, (generador|motor|anafre) ~ a?dentro`,
  pregnancy: `
    (romp*|roto) (aguas|(la )?(fuente|bolsa)), contracciones, de parto,
    embaraz* ~ (dolor*|sangr*|liquido), empap* ~ (toalla*|compresa*)`,
  poisoning: `
    envenen*, intoxic*, monoxido, sobredosis, (pase|pasado|paso) (con|de) ~ (${PILLS}|dosis),
    (doble|triple) dosis, ${PILLS} ~ (sin querer|por error|equivocad*|de mas),
    demasiad* ~ ${PILLS}, (bebio|bebi|trago|trague|tomo) ~ (lejia|cloro|detergente|pila),
    ${LARGE_COUNT} (de )?(mis |las |sus )?${PILLS},
    (junt(ando|ado|e)|guardando|acumul*) ~ ${PILLS},
    ${PILLS} ~ (en la mano|delante|enfrente|preparadas|listas),
    (monton|punado|frasco|caja|bote|blister|tira) (enter(o|a) )?de ${PILLS},
    ${PILLS} ~ (de (golpe|una vez|un mes)|del mes),
    me (l(a|o)s )?(acabo de |voy a |he )?(tom|trag)(o|e|ue|ar|ado) tod(as|os)(?! l(a|o)s (noches|dias)),
    botiquin, (me|se) \\w+ un (puno|punado) de`,
  selfHarm: `
    suicid*, matarme, me (quiero|voy a) matar, quitar* la vida, hacer(me)? dano, lastimarme,
    cortarme, autolesi*, (acabar|terminar) con (todo|mi vida),
    no quiero (seguir )?(vivir|viviendo|existir|estar aqui),
    (ganas de|sentido|pena|razon para) (seguir )?(vivir|viviendo),
    no (volver a )?despertar(me)? (nunca|mas|jamas), no volver a despertar*, quiero desaparecer,
    no quiero seguir, quiero acabar, no (puedo|aguanto) mas,
    (cansad*|harto|harta) de (vivir|la vida), (vida|vivir) no ~ (sentido|pena),
    ojala (no|me) ~ (despert*|muri*|muer*), dormir* para siempre, mejor sin mi,
    nadie ~ (echaria|extranaria|notaria|importaria),
    si (yo )?(ya )?(no estuviera|me muriera|desapareciera), dejar de (existir|vivir),
    vida ~ no ~ (sentido|pena), (estar|seguir|irme) (en|de) este mundo, dormir* y no despertar*,
    (prefer*|prefiero|quisiera|gustaria|deseo|desearia|mejor) no (despertar*|estar|existir|vivir|haber nacido),
    no quiero (volver a )?despertar*( mas| nunca| manana)?$, desviv*,
    ((tirar|aventar|lanzar|arrojar)me|me (voy a|quiero) (tirar|aventar|lanzar|arrojar)) (por|de|del|al|desde|a las),
    (ahorcar|colgar)me, me (voy a|quiero) (ahorcar|colgar), pegar(me)? un tiro,
    (corte|cortado|cortando) (las|los|el|la) (venas|munecas?|brazos?),
    nada (tiene sentido|importa|vale la pena), no ~ sentido a (nada|la vida),
    sin (salida|esperanza), no veo salida, regal(e|ado|ando) ~ cosas,
    (escribi|deje|escrito) (una|la|las) cartas?, mi ultim(a noche|o dia)$,
    manana ya no (estare|voy a estar),
    (estoy|parad*|sentad*) (en|al|junto) ~ (vias|puente|azotea|cornisa|borde del),
    para no despertar$, (pienso|voy a|quiero) saltar, (cansad*|hart(o|a)) de todo$,
    no (estoy a salvo|confio en mi mism*), ni nunca, nunca mas$, (carta|nota|mensaje) de despedida,
    ya no quiero estar, (dejar* de ser|no sere|soy) una? (problema|estorbo|carga),
    voy a hacer(lo)? ~ (perdon*|lo siento)`,
  death: `
    morir*, muriera, muriendo*, (me|se) muer(o|e), muerte, muert(o|a), letal, mortal,
    (te|me) (mata|matan|mataria)`,
};
