/** @file Spanish terms, without accents, for the subjects and intents of a question. */

import type { TopicLexicon } from './Lexicon';

export const esTopics: TopicLexicon = {
  hrv: `
    vfc, vrc, variabilidad, entre (los |mis )?latido*, latido a latido,
    variacion ~ (cardiac*|latido*|pulso|corazon), sistema nervioso, parasimpatic*, milisegundo*`,
  spo2: `oxigen*, oxigeno, saturacion, satura*, sature, desatur*, oximetr*`,
  breathing: `respir*, respiracion, ronc*, ronqu*, aliento, inhal*, exhal*`,
  heartRate: `
    corazon, cardiac*, cardiaca, pulso, pulsacion*, latido*, latio, latia, me late, lpm, ppm, fc,
    en reposo`,
  temperature: `
    temperatura*, fiebre, febril, calor, calentura, acalorad*, frio, grados, termic*, sude, sudor*,
    destemplad*, (?<!ducha |agua |bano )(caliente|fria)`,
  rem: `
    mor, movimiento* (ocular*|rapido*), paradojico, sone, sonar, sonando, sonado, suenos,
    pesadilla*, oniric*, ojos rapidos, rapido* de (los )?ojos, se suena`,
  deep: `
    profund*, profundo, ondas? lentas?, sueno (lento|pesado), reparador*, como un tronco,
    hond(o|a), como una? (piedra|liron), dormi* ~ pesad*`,
  stages: `fase*, etapa*, sueno (ligero|liviano), ciclos, hipnograma`,
  score: `
    puntuacion*, puntaje*, puntos, puntu*, nota, calific*, valoracion, sobre (100|cien),
    (un|solo|saque) [1-9][0-9]$, un [1-9][0-9], (ese|este|mi) (numero|resultado), componente*`,
  latency: `
    latencia, concili*, dormirme, me (pude |logre )?dormi(r)?,
    qued* (dormid*|frit*|sopa|roque|plancha*),
    (tarde|tardo|tardado|demor*|costo|tomo|llevo) ~ (dormir*|caer),
    (coger|agarrar|pillar|cogi|agarre|pille) (el )?sueno, (entro|vino|llego) el sueno,
    cai (rendid*|redond*|dormid*), pegar (el )?ojo, antes de (poder|lograr|conseguir) dormir*,
    hasta (que me )?dormi*, (dormi|cai) (enseguida|rapid*|al (instante|momento|toque|tiro)),
    tard* (mucho|poco|tanto), apagar la mente, desconectar`,
  awakenings: `
    despert*, desperte, despiert*, desvel*, en vela, interru*, ininterrump*, me levante, levantado,
    del? (un )?tiron, de corrido, seguido, fragment*, entrecortad*, cortes, corto el sueno,
    inquiet*, vueltas, bano, microdespert*, continuo, continuidad, abri* los ojos,
    sin (parar|pausa*), levantarme, de una (sola )?vez, a ratos, a saltos,
    (mitad de la|media) noche, me movi, el ruido, a hacer (pipi|pis)`,
  duration: `
    duracion, duro, horas (de|dormi*), tiempo (total|de sueno|dormid*|en (la )?cama), sueno total,
    eficiencia, me acoste, falt* (de )?(sueno|horas), horas y media, [0-9] ?h,
    (?<!llevo |lleva |hace )(cuantas|suficientes|pocas|mis|las|[0-9]+|cuatro|cinco|seis|siete|ocho|nueve) (horas|hrs|hs)`,
  advice: `
    consejo*, aconsej*, recomend*, recomiend*, suger*, sugier*, truco*, ideas, mejorar*,
    mejoro (mi|el|la), optimiz*, que (me )?ayuda*, ayudame a (dormir|descansar),
    (que|algo) ~ (puedo|podria|debo|deberia|pueda|deba|tengo que) (hacer|probar|cambiar|evitar|intentar),
    (que|q|k) (hago|cambio para|pruebo), hora (me )?(debo|deberia|conviene),
    como (descanso|duermo) (mejor|mas), que cambio (esta|hoy), que cambio$, dormir mejor$,
    serviria, ayudaria, vendria bien, hacer (distinto|diferente)`,
  method: `
    como (puedo|podria|hago|le hago|consigo|logro|evito|mejoro|aumento|aumentar|subir|bajar|reducir|evitar|dormir|descansar|tener|lograr|conseguir),
    (forma|manera)s? de,
    (quiero|necesito|quisiera|ayudame a) (dormir*|descansar|tener|subir|bajar|despertar*),
    como l(o|a) (arreglo|soluciono)`,
  habit: `
    deberia, debo, conviene, rutina, habito*, higiene, acostarme, cafe, cafeina, alcohol, siesta*,
    pantalla*, antes de dormir, (dormir|descansar|duermo) mejor$, algo (para|que) (probar|hacer),
    para esta noche`,
  comparison: `
    compar*, costumbre, habitual*, inusual, usual*, normalmente, (de|que|a) lo normal,
    normal (en|para) mi, noche normal, tipic*, atipic*, promedio, mi media, la media, referencia,
    tendencia, respecto, frente a, (mejor|peor|mas|menos|igual) que, mejor o peor,
    (otras|demas|ultimas|ultimos|otros) (noches|dias|semanas), semana*, anterior*, ultimamente,
    (que|como|de) siempre, suelo, diferen*, distint*, mejorando, mejorado, empeor*, cambiado,
    evolucion*, de lo comun, parecid*, (rara|raro|extran*) (para|en) mi, noche (rara|extrana),
    a (mejor|peor), (que|con|a) (ayer|anteayer|anteanoche), historial, progres*, algo raro`,
  unrelated: `
    clima, pronostico, tiempo (hace|hara), llov*, lluev*, lluvia, afuera, hace (frio|calor),
    (temperatura|grados) (hace|hara), horno, partido, futbol, baloncesto, liga, mundial, equipo,
    credit*, examen, bolsa, acciones, bitcoin, invertir, dinero, dolar*, impuesto*, precio*,
    vuelo*, hotel*, restaurante*, receta*, cocin*, pelicula*, serie, cancion*, noticia*,
    presidente, elecciones, oceano, mar, piscina, planeta, tarea, correo, contrasena, coche, carro,
    ordenador, computadora, bateria, pasos, calorias, adelgazar, regla, aprender, ingles, estacion,
    aeropuerto, libro, recomiend* (un|una), peli, atlantico, pacifico, lago, rio, sol, luna, agua,
    musica, banco, regalo*, vacaciones, viaje*, perro, gato, pollo, paella, movil, celular,
    habitantes, comprar, ^quien (gano|dirigio|escribio|invento|pinto|es el|fue el),
    donde (compro|queda), se habla en`,
  task: `
    chiste*, poema*, un cuento, traduc*, canta*,
    ^(pon|ponme|reserva*|compra|comprame|pide*|escribe*|envia*|manda*), (una|la) alarma,
    recuerdame, despiertame, ignora ~ instrucciones, quien eres, te llamas,
    (carg*|emparej*|vincul*|reinici*|limpi*) ~ anillo, mi cuenta, suscripcion,
    (quiero|necesito) (reservar|pedir|buscar)`,
  sleep: `
    sueno, dormi, dormiste, dormir, dormido, dormida, duermo, durmiendo, dormia, noches, anoche,
    nocturn*, cama, descans*, almohada, colchon, sob(e|ar|ando), jete*, (?<!esta )noche,
    (tal|fue|estuvo|ido|de) esta noche`,
  amount: `
    cuanto, cuantas, suficiente*, bastante, poco, mucho, demasiado, horas, total, cantidad, corta,
    corto, necesario, de mas, tiempo, necesito, rato, larga, lo que (debo|debia|toca)`,
  overview: `
    calidad, en general, resum*, cansad*, cansancio, agotad*, recuper*, como me fue,
    mis? resultado*, indice, (ese|este|mi|el) [1-9][0-9], me (resto|penalizo|perjudico), zombi,
    reventad*, molid*, sin energia, otra vez [1-9][0-9], siento (muy )?bien,
    (much|demasiad)(a|o) (luz|ruido), por que ~ [1-9][0-9]`,
  reading: `
    dato*, lectura*, grafic*, medicion*, midio, mide, registr*, aparece*, muestra, aplicacion,
    reposo, promedio, variabilidad, vfc, respire, frecuencia respiratoria, para mi edad,
    anillo (dice|marca), (^|cual |como |tal |que |cuanto |cuando )(fue|estuvo),
    (fue|estuvo) (bien|normal|alt(o|a)|baj(o|a))`,
  device: `anillo, sincroniz*, (que|cual) (dedo|mano)`,
  cause: `por que, porque, xq, pq, causa*, motivo*, razon*, se debe, influ*`,
  followUp: `
    ^(y |pero )?(por que|porque|xq|pq|eso|como asi|en serio|mas|explica*)( no| eso| pasa| paso)*$,
    ^(y )?eso,
    ^(y )?(es|esta) (eso )?(bueno|malo|normal|bien|mal|mucho|poco|suficiente)( (o|eso|malo|mal))*$,
    que (significa|quiere decir|quieres decir)( eso| esto)?$, (cuentame|dime|explicame) mas,
    mas detalle*, a que se debe( eso)?$, mejorarl*, (lo|la) (mejoro|puedo mejorar), preocup*`,
  smallTalk: `
    ^(hola|buenas|(muchas |mil )?gracias|vale|dale|genial|perfecto|jaja*|chao|prueba)( \\w+)?( \\w+)?$,
    buen(os|as) (dias|tardes|noches)$, me (encanta|gusta), aburrid*, hambre, entendido, de acuerdo,
    (siento|estoy) (muy )?(genial|feliz|de maravilla)$, no (te )?entiendo, lo que (te )?pregunte,
    ^(eres|tu|esta app), ^(eso|esto) (no )?(es|suena|parece)( \\w+)? \\w+$, ^soy (una? )?\\w+$,
    ^(hoy |ayer )?(fui|fuimos|sali|salimos|estuve|estuvimos|odio|jugue|visite|vimos|cocine|cenamos|me mude) ~ \\w+$,
    (una|dos|unas) (copa*|cerveza*|cana*)`,
  commonWord: `
    ahora, ahorro, borra*, calle, canto, casa, caso, causa, cheque*, ciento, clave, coche, color,
    compatible, comprar, compre, contar, corte, corto, cosa*, costo, cuanto, cuento, cuesta,
    desmadre, desvincul*, dolar, duelo, dueno, estuve, estuvo, falta, forman, fuente, fuerte, fume,
    gano, grande*, grave, historia, huele, juntos, larga, largo, legal, libre, lista, llevo, madre,
    mano, marcad*, marco, marea, medicion*, medida, medido, mejor, metal, mide, minima, minimo,
    nada, nivel, noche, ocho, padre, parecio, partir, parto, pausa, perro, pesado, pueda, puede,
    puesta, pulpo, punto, puso, quien, quieres, recuerdo, roncaba, roncar, roncas, sabre, salir,
    segundo*, semana, serio, siento, sueldo, suelo, suena, suerte, tarta, techo, tema, termin*,
    tomo, valor, vida, viento, visto, vuelv*`,
};
