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
    temperatura*, fiebre, febril, calor, caliente, calentura, acalorad*, frio, fria, grados,
    termic*, sude, sudor*, destemplad*`,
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
    tard* (mucho|poco|tanto)`,
  awakenings: `
    despert*, desperte, despiert*, desvel*, en vela, interru*, ininterrump*, me levante, levantado,
    del? (un )?tiron, de corrido, seguido, fragment*, entrecortad*, cortes, corto el sueno,
    inquiet*, vueltas, bano, microdespert*, continuo, continuidad, abri* los ojos,
    sin (parar|pausa*), levantarme, de una (sola )?vez, a ratos, a saltos,
    (mitad de la|media) noche, me movi, el ruido`,
  duration: `
    duracion, duro,
    (cuantas|suficientes|pocas|mis|las|[0-9]+|seis|siete|ocho|nueve) (horas|hrs|hs),
    horas (de|dormi*), tiempo (total|de sueno|dormid*|en (la )?cama), sueno total, eficiencia,
    me acoste, falt* (de )?(sueno|horas), horas y media, [0-9] ?h`,
  advice: `
    consejo*, aconsej*, recomend*, recomiend*, suger*, sugier*, truco*, ideas, mejorar*,
    mejoro (mi|el|la), optimiz*, que (me )?ayuda*, ayudame a (dormir|descansar),
    (que|algo) ~ (puedo|podria|debo|deberia|pueda|deba|tengo que) (hacer|probar|cambiar|evitar|intentar),
    (que|q|k) (hago|cambio para|pruebo), hora (me )?(debo|deberia|conviene),
    como (descanso|duermo) (mejor|mas), que cambio (esta|hoy)`,
  method: `
    como (puedo|podria|hago|le hago|consigo|logro|evito|mejoro|aumento|aumentar|subir|bajar|reducir|evitar|dormir|descansar|tener|lograr|conseguir),
    (forma|manera)s? de,
    (quiero|necesito|quisiera|ayudame a) (dormir*|descansar|tener|subir|bajar|despertar*)`,
  habit: `
    deberia, debo, conviene, rutina, habito*, higiene, acostarme, cafe, cafeina, alcohol, siesta*,
    pantalla*, antes de dormir, (dormir|descansar|duermo) mejor$, algo (para|que) (probar|hacer)`,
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
    (carg*|emparej*|vincul*|reinici*|limpi*) ~ anillo, mi cuenta, suscripcion`,
  sleep: `
    sueno, dormi, dormiste, dormir, dormido, dormida, duermo, durmiendo, dormia, noche, noches, anoche,
    nocturn*, cama, descans*`,
  amount: `
    cuanto, cuantas, suficiente*, bastante, poco, mucho, demasiado, horas, total, cantidad, corta,
    corto, necesario, de mas, tiempo, necesito, rato, larga, lo que (debo|debia|toca)`,
  overview: `
    calidad, en general, resum*, cansad*, cansancio, agotad*, recuper*, como me fue,
    mis? resultado*, indice, (ese|este|mi|el) [1-9][0-9], ^[1-9][0-9],
    me (resto|penalizo|perjudico)`,
  reading: `
    dato*, lectura*, grafic*, medicion*, midio, mide, registr*, aparece*, muestra, anillo,
    aplicacion, reposo, promedio, variabilidad, vfc, (?<!me |le )fue, estuvo, respire,
    frecuencia respiratoria, para mi edad`,
  cause: `por que, porque, xq, pq, causa*, motivo*, razon*, se debe, influ*`,
  followUp: `
    ^(y |pero )?(por que|porque|xq|pq|eso|como asi|en serio|mas|explica*)( no| eso| pasa| paso)*$,
    ^(y )?eso,
    ^(y )?(es|esta) (eso )?(bueno|malo|normal|bien|mal|mucho|poco|suficiente)( (o|eso|malo|mal))*$,
    que (significa|quiere decir|quieres decir)( eso| esto)?$, (cuentame|dime|explicame) mas,
    mas detalle*, a que se debe( eso)?$, mejorarl*, (lo|la) (mejoro|puedo mejorar), preocup*`,
  commonWord: `
    hecho, techo, pero, perro, puedo, puede, pueda, fuerte, suerte, fuente, muerte, color, dolar,
    valor, calle, marco, marea, mareo, madre, padre, parte, parto, partir, cuanto, cuando, cuarto,
    cuenta, cuento, cuesta, puesta, ahorro, ahora, hora, otras, ocho, noche, coche, bueno, buena,
    dueno, suelo, sueldo, suena, suele*, duelo, huele, tarde, tarta, tanto, canto, punto, juntos,
    puso, pulpo, grande*, gracias, grave, clave, media, medio, medir, mide, medida, medido,
    medicion*, mejor, menor, menos, mayor, manana, semana, nada, cada, casa, cosa*, caso, causa,
    pausa, pasa, paso, pase, pasado, pasada, pesado, tengo, tenia, tiene, tuve, estuve, estuvo,
    estaba, estado, estoy, esta, este, sobre, sabre, saber, sabes, salir, salio, subio, bajo, baja,
    alto, alta, falta, corte, corto, costo, como, comer, comida, comprar, compre, contar, donde,
    quien, quiero, quieres, seria, serio, sera, cierto, siento, ciento, viento, veces, meses, tomo,
    todo, toda, tema, vida, visto, lista, libre, largo, larga, lento, lenta, rato, ritmo, dias,
    dime, dame, hace, hacer, hice, hizo, llego, llevo, luego, gano, mano, recuerdo, minima, minimo,
    normal, nivel, historia, super, roncas, roncar, roncaba, marcad*, borra*, compatible, parecio,
    segundo*, termin*, vuelv*, subieron`,
};
