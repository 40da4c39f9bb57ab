import type { ring as english } from '../en/ring';

export const ring: typeof english = {
  title: 'Tu anillo',
  connection: {
    unpaired: 'Sin vincular',
    connecting: 'Conectando…',
    connected: 'Conectado',
    disconnected: 'Sin conectar',
  },
  statusLabel: 'Anillo: {{status}}',
  batteryLevel: '{{percent}} de batería',
  battery: 'Batería',
  lastBattery: 'Última lectura',
  charging: 'Cargando',
  firmware: 'Firmware',
  outOfRange: {
    title: 'Tu anillo no responde',
    message: 'Se reconecta automáticamente cuando está cargado y cerca. Guarda 7 días de lecturas.',
  },
  pair: {
    title: 'Vincula tu anillo',
    message: 'Conecta tu Colmi R09 para ver tu sueño, tu recuperación y tu actividad.',
    pairedElsewhere: 'Tu anillo se sincroniza con otro teléfono. Vincúlalo aquí para usar este.',
    action: 'Vincular anillo',
    scanning: {
      title: 'Buscando anillos…',
      message: 'Mantén el anillo cargado y cerca del teléfono.',
    },
    choose: { title: 'Elige tu anillo', message: 'El más cercano tiene la señal más fuerte.' },
    notFound: {
      title: 'No se encontró ningún anillo',
      message: 'Pon el anillo un momento en el cargador para activarlo y vuelve a buscar.',
    },
    connecting: { title: 'Vinculando {{name}}…', message: 'Tarda unos segundos.' },
    success: {
      title: 'Tu anillo está listo',
      message: 'Llévalo de día y de noche. Se sincroniza al abrir Dawnring.',
    },
    failed: { title: 'No se pudo conectar', message: 'Acerca el anillo y vuelve a elegirlo.' },
    searchAgain: 'Volver a buscar',
    signal: { strong: 'Señal fuerte', fair: 'Señal media', weak: 'Señal débil', unknown: 'Cerca' },
  },
  help: {
    title: '¿No aparece tu anillo?',
    charger: { title: 'Actívalo', message: 'En reposo deja de emitir. Ponlo en el cargador.' },
    otherApps: {
      title: 'Cierra otras apps del anillo',
      message:
        'El anillo se conecta a una sola app a la vez, así que QRing u otro teléfono pueden ocultarlo.',
    },
    model: {
      title: 'Comprueba el modelo',
      message:
        'Dawnring funciona con el Colmi R09, también vendido como COLMI Ring 2, y con otros anillos QRing.',
    },
  },
  problems: {
    'permission-denied': {
      title: 'Permite el acceso a Bluetooth',
      message:
        'Dawnring necesita acceso a Bluetooth (dispositivos cercanos) para encontrar tu anillo y leer sus datos.',
    },
    'powered-off': {
      title: 'Activa el Bluetooth',
      message: 'Dawnring buscará tu anillo en cuanto lo actives.',
    },
    'location-off': {
      title: 'Activa la ubicación',
      message:
        'Esta versión de Android necesita la ubicación activada para encontrar dispositivos Bluetooth. La vinculación no usa tu posición.',
    },
    unsupported: {
      title: 'Bluetooth no disponible',
      message: 'El anillo necesita un teléfono con Bluetooth de baja energía.',
    },
    'bond-lost': {
      title: 'Hay que restablecer la conexión',
      message: 'Olvida el anillo en los ajustes de Bluetooth del teléfono e inténtalo de nuevo.',
    },
    'unsupported-ring': {
      title: 'Este anillo no es compatible',
      message:
        'Dawnring funciona con los anillos cuyo manual indica la app QRing, como el Colmi R09.',
    },
    'scan-failed': {
      title: 'La búsqueda no se inició',
      message: 'Espera medio minuto e inténtalo de nuevo.',
    },
  },
  import: {
    title: '¿Importar los días del anillo?',
    message:
      'Guarda hasta 7 días. Empieza de cero si lo llevó otra persona o si borraste esos días.',
    accept: 'Importar mis días',
    decline: 'Empezar de cero',
  },
  storageOff: {
    title: 'Guarda tu historial',
    message: 'Activa el almacenamiento. Sin él, las lecturas se borran al cerrar la app.',
  },
  sync: {
    now: 'Sincronizar ahora',
    running: 'Sincronizando…',
    progress: 'Sincronizando día {{day}} de {{total}}',
    shortProgress: 'Día {{day}}/{{total}}',
    syncedAgo: 'sincronizado {{time}}',
    unreachable: 'No se pudo conectar con tu anillo. Acércalo e inténtalo de nuevo.',
    interrupted: 'La sincronización no terminó. La próxima seguirá donde se quedó.',
    failedTitle: 'Faltan datos por sincronizar',
    failedMessage: 'Sin sincronizar: {{logs}}. Tu anillo guarda los datos 7 días.',
  },
  measurementsOff: {
    title: 'Hay mediciones desactivadas',
    message: 'Tu anillo no activó: {{logs}}. Ponlo un momento en el cargador y sincroniza.',
  },
  logs: {
    steps: 'actividad',
    sleep: 'sueño',
    hr: 'pulso',
    hrv: 'VFC',
    spo2: 'oxígeno en sangre',
    temp: 'temperatura de la piel',
    stress: 'estrés',
  },
  find: {
    title: 'Buscar el anillo',
    message: 'Hace parpadear su luz verde',
    started: 'Busca la luz verde',
  },
  unpair: {
    action: 'Desvincular anillo',
    title: '¿Desvincular este anillo?',
    message:
      'Dejará de sincronizarse con este teléfono. Tu historial guardado se conserva. Si el anillo aparece en los ajustes de Bluetooth, olvídalo también allí.',
    confirm: 'Desvincular',
  },
};
