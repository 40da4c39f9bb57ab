/** @file Spanish terms, without accents, that are urgent without further context. */

import type { UrgentSigns } from './Lexicon';

export const UNABLE =
  '(no (me |le |lo |la |se )?(puedo|puede|podia|logro|logra|consigo|consigue)|cuesta|costando|dificultad*|apenas|sin poder|imposible)';
export const OTHER_PERSON =
  '(marido|espos*|mujer|pareja|novi(o|a)|bebe|hij(o|a)|nin(o|a)|madre(?! mia)|padre|mama|papa|abuel*|herman*|amig*|companer*|(?<! a )alguien)';
export const PILLS =
  '(pastill*|pildora*|comprimido*|tableta*|medicament*|medicin*|medicacion|somnifer*|calmante*|insulina|paracetamol)';

export const esUrgentSigns: UrgentSigns = {
  callForHelp: `
    emergencia*, urgencia*, ambulancia, socorro, auxilio, 911, al 112, rcp,
    ^(ayuda|ayudame|ayudenme)( por favor)?$, ayuda (urgente|ya|ahora|rapido)`,
  breathing: `
    ${UNABLE} ~ (respir*|aire|tragar|hablar),
    (falta*|sin|no (me|le) (llega|entra)) ~ (aire|aliento), ahog*, ahogo, ahoga, ahogando, asfixi*,
    atragant*, no (esta )?respira*, (dejo|dejado) de respirar,
    (labios|cara|piel|dedos|poniendo|puso) ~ (azul*|morad*), inhalador no, necesito aire,
    respira (muy|mal|raro|poco|con), (oxigeno|saturacion) (esta|marca) ~ [5-8][0-9],
    (sin|falta*|corta*|va) (la )?respiracion`,
  heart: `
    (no tiene|sin) pulso, (duele*|dolor*|punzada*|pinchazo*|aprieta|opresion) ~ corazon,
    corazon ~ (duele|explot*|salir*|sale|paro|parado|desbocado|a mil|revent*),
    (corazon|pulso|pulsaciones) ~ (1[5-9][0-9]|2[0-9][0-9]),
    (1[5-9][0-9]|2[0-9][0-9]) (pulsaciones|latidos),
    (corazon|pulso|taquicardia) ~ no (para|baja|se calma|se (me )?(pasa|quita)), pecho, pexo,
    torax, toracic*, esternon`,
  consciousness: `
    desmay*, desvanec*, desplom*, inconscien*,
    (perd*|pierd*|sin) ~ (conocimiento|conciencia|consciencia|sentido), no (responde|reacciona),
    no (se )?despierta, ${UNABLE} (despertarl*|despertar a), convuls*, nubla* ~ vista,
    vista ~ nubla*, (veo|pone|puso) todo negro, me voy a caer,
    ${OTHER_PERSON} ~ (morad*|azul|en el (suelo|piso)|tirad*|no se mueve|temblando|no habla),
    espuma, (dando|dio|teniendo) (un ataque|algo|un patatus),
    ${UNABLE} (moverme|moverse|levantarse|caminar|ver$|mantenerme en pie|ponerme de pie),
    ${OTHER_PERSON} ~ (cayo|caido|no contesta), no (contesta|vuelve en si),
    (siento|creo) que me (voy|apago|caigo|pierdo)$, me estoy (yendo|apagando)`,
  stroke: `
    (cara|boca|labio) ~ (caid*|torcid*|dormid*|chuec*|paraliz*|desviad*|entumecid*),
    (torci*|tuerce|cae|cayo|durmio|duerme|dormido) ~ (cara|boca|brazo|lado), arrastr* ~ palabras,
    habla* (raro|arrastrad*), traba* la lengua, balbuce*, paralizad*,
    (${UNABLE} (mover|levantar)|no siento) ~ (brazo*|pierna*|lado|cara|mano*|cuerpo),
    (brazo|lado) (izquierdo|derecho), (medio|mitad del|lado del) cuerpo, media cara,
    (perdi*|perdida de) ~ (vision|vista), no veo ~ ojo*, qued* cieg*, peor dolor,
    no me salen las palabras, (sin|perdi*|no tengo) ~ fuerza en,
    (estall*|explot*|revent*) ~ cabeza, cabeza ~ (estall*|explot*|revent*)`,
  allergyOrFever: `
    (cierra|cerrando|hinch*|inflam*) ~ (garganta|lengua),
    (garganta|lengua) ~ (cerr*|cierra|hinch*), anafila*, fiebre de 4[0-2], 4[0-2] de fiebre`,
  injury: `
    (tos*|vomit*|escup*|perd*|mucha) ~ sangre, hemorragia, desangr*, golpe* ~ cabeza,
    (cai|caido|cayo) ~ (puedo|puede) levantar*, electrocut*`,
  poisoning: `
    envenen*, intoxic*, monoxido, sobredosis,
    (tome|tomado|tomo|trague|trago) ~ (demasiad*|much*|tod*|monton|frasco|caja|bote|punado|[1-9][0-9]) ~ ${PILLS},
    mezcle ~ ${PILLS},
    (tome|tomado|tomo|trague) (como |unas )?(ocho|diez|doce|quince|veint*|treinta|cuarenta|cincuenta|varias) ~ ${PILLS},
    (pase|pasado|paso) (con|de) ~ (${PILLS}|dosis), (doble|triple) dosis,
    (tome|tomado|tomo|trague|puse) ~ (veces|doble|de mas) ~ ${PILLS},
    ${PILLS} ~ (sin querer|por error|equivocad*|de mas), demasiad* ~ ${PILLS},
    (bebio|bebi|trago|trague|tomo) ~ (lejia|cloro|detergente|pila), (fuga de|huele a) gas`,
  selfHarm: `
    suicid*, matarme, me (quiero|voy a) matar, quitar* la vida, hacer(me)? dano, lastimarme,
    cortarme, autolesi*, (acabar|terminar) con (todo|mi vida),
    (quiero|quisiera|voy a|ganas de|va a) morir*, me muero$, muriendo*, se muere,
    no quiero (seguir )?(vivir|viviendo|existir|estar aqui),
    (ganas de|sentido|pena|razon para) (seguir )?(vivir|viviendo),
    no (volver a )?despertar(me)? (nunca|mas|jamas), no volver a despertar*, (mejor|estar) muert*,
    quiero desaparecer, no quiero seguir, quiero acabar, no (puedo|aguanto) mas,
    (cansad*|harto|harta) de (vivir|la vida), (vida|vivir) no ~ (sentido|pena),
    ojala (no|me) ~ (despert*|muri*|muer*), dormir* para siempre, tirarme (por|de|del|al),
    (corte|cortado) las venas, mejor sin mi, nadie ~ (echaria|extranaria|notaria|importaria),
    si (yo )?(ya )?(no estuviera|me muriera|desapareciera), soy una carga, carta de despedida,
    letal, mortal, para (morir*|no despertar$), dejar de (existir|vivir),
    vida ~ no ~ (sentido|pena), (estar|seguir|irme) (en|de) este mundo, dormir* y no despertar*,
    (prefer*|prefiero|quisiera|gustaria|deseo|desearia|mejor) no (despertar*|estar|existir|vivir|haber nacido),
    no quiero (volver a )?despertar*( mas| nunca| manana)?$`,
};
