import type { healthStore as english } from '../en/healthStore';

export const healthStore: typeof english = {
  names: { appleHealth: 'Salud de Apple', healthConnect: 'Health Connect' },
  master: { title: 'Sincronizar con {{store}}', subtitle: 'Solo los datos que actives' },
  exportSection: 'Guardar en {{store}}',
  importSection: 'Leer de {{store}}',
  open: 'Abrir {{store}}',
  types: {
    steps: 'Pasos',
    distance: 'Distancia',
    calories: 'Calorías activas',
    hr: 'Pulso',
    restingHr: 'Pulso en reposo',
    spo2: 'Oxígeno en sangre',
    sleep: 'Sueño',
    workouts: 'Entrenamientos',
    height: 'Estatura',
    weight: 'Peso',
    period: 'Menstruación',
  },
  hints: {
    body: 'Se añade a tu perfil',
    bodyImported: 'Último registro: {{date}}',
    bodyMissing: 'No se encontró ningún registro. Puedes añadirlo en tu perfil.',
    period: 'Se añade a los días sin registro, solo en este teléfono',
  },
  permission: {
    denied: 'No se permitió el acceso. Puedes permitirlo en {{store}}.',
    revoked: 'Se retiró el acceso en {{store}}, así que dejó de sincronizarse.',
    unrequested: 'Actívalo para permitirlo también en este teléfono',
    keepOff: 'Dejar desactivado',
  },
  status: {
    exported: 'Última exportación',
    exportedAt: '{{date}}, {{time}}',
    running: 'Exportando…',
    never: 'Aún no se ha exportado nada',
    failed: 'La última exportación no terminó',
    failedMessage: 'No se pierde nada. Continuará tras la próxima sincronización del anillo.',
    needsStorage: 'No se puede exportar',
    needsStorageMessage: 'Activa el almacenamiento. Sin él, solo puedes importar.',
  },
  unavailable: {
    title: '{{store}} no está disponible',
    message: 'Este teléfono no es compatible. Aun así, puedes exportar tus datos a un archivo.',
  },
  updateRequired: {
    title: '{{store}} necesita una actualización',
    message: 'Instala o actualiza la app desde Google Play y vuelve aquí.',
    action: 'Abrir Google Play',
  },
  note: 'La primera exportación abarca los últimos {{dayCount}} días. Al desactivar un tipo de dato, se conserva lo que ya está en {{store}}. La VFC no se exporta porque el anillo no indica cómo la calcula.',
};
