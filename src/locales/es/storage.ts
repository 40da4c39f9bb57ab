import type { storage as english } from '../en/storage';

export const storage: typeof english = {
  offline: { title: 'Sin conexión', message: 'Todo se guarda aquí y se subirá al reconectar.' },
  unreachable: {
    title: 'No hay acceso a tu cuenta',
    message: 'Todo se guarda aquí. Dawnring seguirá intentando subirlo.',
  },
  download: {
    title: 'Restaurando tu historial',
    starting: 'Primero, los días más recientes',
    paused: 'El resto de tu historial se cargará cuando vuelva la conexión.',
    progress: '{{downloadedCount}} de {{totalCount}} registros',
  },
  refused: {
    title_one: 'No se subió {{count}} cambio',
    title_other: 'No se subieron {{count}} cambios',
    message: 'El servidor rechazó la subida. Lo demás no se ve afectado.',
    dismiss: 'Entendido',
  },
  full: {
    title: 'No queda espacio en el teléfono',
    message: 'No se pueden guardar datos nuevos. Libera espacio; lo ya guardado está a salvo.',
  },
  withdrawalPending: {
    title: 'Borrado pendiente',
    message:
      'Este teléfono ya no guarda datos de salud. Los de tu cuenta se borrarán en cuanto Dawnring pueda acceder a ella.',
  },
  signOut: {
    title: '¿Cerrar sesión?',
    message:
      'El anillo se desconecta y los recordatorios se detienen. Lo guardado en este teléfono se queda aquí.',
    pendingUpload_one:
      '{{count}} cambio aún no está en tu cuenta. Se subirá cuando vuelvas a iniciar sesión en este teléfono.',
    pendingUpload_other:
      '{{count}} cambios aún no están en tu cuenta. Se subirán cuando vuelvas a iniciar sesión en este teléfono.',
    pendingDeletion:
      'Los datos de tu cuenta aún no se han borrado. El borrado seguirá cuando vuelvas a iniciar sesión en este teléfono.',
    confirmAnyway: 'Cerrar sesión igualmente',
  },
  uploadKinds: {
    account: 'Ajuste de idioma',
    consent: 'Opciones de consentimiento',
    withdrawal: 'Solicitud de borrado de datos',
    aiSummary: 'Solicitud de resumen con IA',
    insightReports: 'Reporte de una respuesta de la IA',
    aiQuestion: 'Pregunta a la IA',
    profile: 'Perfil y metas',
    ring: 'Datos del anillo',
    samples: 'Lecturas, por día',
    spotChecks: 'Mediciones puntuales',
    sleepSessions: 'Sueño',
    sleepCorrections: 'Correcciones del sueño',
    dailySummaries: 'Resúmenes diarios',
    breathingStudies: 'Seguimiento respiratorio',
    workouts: 'Entrenamientos',
    workoutTracks: 'Rutas y pulso de entrenamientos',
    medications: 'Medicamentos',
    doseLogs: 'Registro de tomas',
    reminderSettings: 'Ajustes de recordatorios',
    customTags: 'Tus etiquetas',
    nightTags: 'Noches etiquetadas',
    heartRateAlerts: 'Alertas de pulso',
    syncSettings: 'Ajustes de la app de salud',
    other: 'Otros registros',
  },
};
