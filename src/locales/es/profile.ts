import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  body: {
    title: 'Sobre ti',
    description: 'Todo es opcional. Sirve para afinar tus zonas de pulso, calorías y distancia.',
  },
  goals: {
    title: 'Metas diarias',
    description: 'Deja una meta vacía para usar la predeterminada.',
  },
  fields: {
    unitSystem: 'Unidades',
    birthYear: 'Año de nacimiento',
    sex: 'Sexo',
    height: 'Estatura',
    heightFeet: 'Estatura (pies)',
    heightInches: 'Estatura (pulgadas)',
    weight: 'Peso',
    steps: 'Pasos',
    distance: 'Distancia',
    activeKcal: 'Calorías activas',
    sleep: 'Sueño',
  },
  sexes: { female: 'Mujer', male: 'Hombre', other: 'Otro' },
  unitSystems: { metric: 'Métrico', imperial: 'Imperial' },
  units: { cm: 'cm', hours: 'horas', weight: { metric: 'kg', imperial: 'lb' } },
  errors: {
    integer: 'Escribe un número entero entre {{min}} y {{max}}.',
    decimal: 'Escribe un número entre {{min}} y {{max}}.',
    imperialHeight: 'Escribe pies enteros más pulgadas, entre {{min}} y {{max}} pies en total.',
  },
  about: {
    version: 'Versión {{version}}',
    wellnessTitle: 'Para el bienestar general',
    wellnessAdvice:
      'Las lecturas son estimaciones. Consulta a un profesional de la salud antes de tomar decisiones médicas.',
    libraries: 'Licencias de software',
    libraryCount: '{{libraryCount}} bibliotecas',
    licenseOnly: 'Se distribuye con esta licencia: {{license}}.',
    creditsTitle: 'Créditos',
    credits: {
      openStreetMap:
        'Costas del mapa © colaboradores de OpenStreetMap, Open Database License (ODbL)',
      geoNames: 'Nombres de lugares, Creative Commons Atribución (CC BY)',
      naturalEarth: 'Lagos y ríos, dominio público',
      inter: 'Tipografía © The Inter Project Authors, SIL Open Font License 1.1',
      ionicons: 'Iconos © Ionic, licencia MIT',
    },
  },
};
