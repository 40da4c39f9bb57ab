import type { more as english } from '../en/more';

export const more: typeof english = {
  rows: {
    Cycle: 'Ciclo',
    Medications: 'Medicamentos',
    Breathing: 'Seguimiento respiratorio',
    WeeklyReport: 'Informe semanal',
    Patterns: 'Etiquetas y patrones',
    MedicationChanges: 'Cambios de medicación',
    ProfessionalReport: 'Compartir con un profesional',
    Reminders: 'Recordatorios',
    HealthStoreSync: 'App de salud',
    Privacy: 'Privacidad y datos',
    Profile: 'Perfil y metas',
    Language: 'Idioma',
    About: 'Acerca de',
  },
  settings: 'Ajustes',
  language: 'Idioma',
  languageNote:
    'El formato de hora y el primer día de la semana siguen los ajustes de tu teléfono.',
};
