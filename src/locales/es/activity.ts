import type { activity as english } from '../en/activity';

export const activity: typeof english = {
  stepGoal: 'de {{goal}} pasos',
  goal: 'de {{goal}}',
  headline: {
    remaining_one: 'Te falta {{steps}} paso',
    remaining_other: 'Te faltan {{steps}} pasos',
    reached: 'Meta de pasos cumplida',
    empty: 'Aún no hay pasos de hoy',
  },
  startWorkout: 'Iniciar entrenamiento',
  returnToWorkout: 'Volver al entrenamiento',
  hourly: {
    title: 'Pasos por hora',
    peak: 'Pico: {{time}}',
    summary: 'Pasos por hora de hoy. Hora más activa: {{time}}, con {{steps}} pasos.',
    empty: 'Aún no hay pasos por hora',
  },
  history: {
    title: 'Historial',
    perDay: 'al día',
    goalDays: 'Meta cumplida {{reached}} de {{measured}} días',
    averageNote: 'La media diaria no incluye hoy',
    totalSteps: 'Pasos',
    totalDistance: 'Distancia',
    totalCalories: 'kcal activas',
  },
  workouts: {
    title: 'Entrenamientos',
    empty: {
      title: 'Empieza tu primer entrenamiento',
      message: 'Sigue tu pulso y tus zonas en directo, y tu ruta al aire libre.',
    },
    unsaved: {
      title: 'Tu primer entrenamiento está en marcha',
      message: 'Aparecerá aquí cuando lo guardes.',
    },
  },
};
