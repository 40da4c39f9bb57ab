import type { activity as english } from '../en/activity';

export const activity: typeof english = {
  stepGoal: 'de {{goal}} pasos',
  goal: 'de {{goal}}',
  startWorkout: 'Iniciar entrenamiento',
  returnToWorkout: 'Volver al entrenamiento',
  hourly: {
    title: 'Pasos por hora',
    peak: 'Máximo: {{time}}',
    summary: 'Pasos por hora de hoy. Hora más activa: {{time}}, con {{steps}} pasos.',
    empty: 'Aún no hay pasos sincronizados hoy',
  },
  history: {
    title: 'Historial',
    perDay: 'al día',
    goalDays: 'Meta cumplida {{reached}} de {{measured}} días',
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
  },
};
