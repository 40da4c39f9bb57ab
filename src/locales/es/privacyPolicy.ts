import type * as english from '../en/privacyPolicy';

export const privacyPolicy: typeof english.privacyPolicy = {
  title: 'Política de privacidad',
  summary:
    'Dawnring solo guarda datos de salud en tu cuenta con tu consentimiento. Nunca se venden, ni se usan para publicidad, ni se comparten con terceros.',
  sections: [
    {
      title: 'Tu cuenta',
      paragraphs: [
        'Para iniciar sesión necesitas tu correo y una contraseña. Tu cuenta también guarda su fecha de creación, tu idioma y tus dos opciones de consentimiento.',
        'Las cuentas funcionan con Firebase, un servicio de Google que trata estos datos por encargo nuestro y ve tu dirección IP. La app no incluye publicidad, analítica ni rastreo.',
      ],
    },
    {
      title: 'Si guardas tus datos',
      paragraphs: [
        'Tu cuenta conserva las lecturas del anillo, el sueño, los resúmenes diarios, las etiquetas, las alertas de pulso, los resultados respiratorios y los entrenamientos con sus rutas GPS. También tu perfil, los datos del anillo, los medicamentos, el registro de tomas y los ajustes. Los registros incluyen su diferencia horaria con UTC.',
        'Solo se usan para mostrar tu historial, también en un teléfono nuevo. Se conservan hasta que dejes de guardarlos o elimines tu cuenta.',
      ],
    },
    {
      title: 'Si no los guardas',
      paragraphs: [
        'No se sube ningún dato de salud, y las lecturas y los entrenamientos solo duran hasta que se cierra la app. Tu perfil, tus medicamentos y tus ajustes se quedan en el teléfono.',
      ],
    },
    {
      title: 'Lo que nunca sale de tu teléfono',
      paragraphs: [
        'Los registros del ciclo nunca se suben ni se exportan, y tampoco se incluyen en copias de seguridad ni se usan en el análisis con IA. La señal de pulso con la que se estima la respiración se analiza en tu teléfono y luego se descarta.',
      ],
    },
    {
      title: 'Análisis del sueño con IA',
      paragraphs: [
        'Con un consentimiento aparte, nuestro servidor lee tus preguntas, así como el sueño y las constantes vitales de una noche y de los 14 días previos. La conversación queda en tu cuenta hasta que dejes de guardar tus datos o elimines la cuenta. No se usa ningún servicio de IA de terceros.',
        'Cada solicitud incluye además tu idioma, región, zona horaria, formato de hora y unidades, para mostrar bien las horas y los números. Si reportas una respuesta, se guarda una copia en tu cuenta para que la revisemos.',
      ],
    },
    {
      title: 'Permisos',
      paragraphs: [
        'Cada uno se pide cuando lo necesitas por primera vez: Bluetooth para el anillo, ubicación para registrar un entrenamiento al aire libre y notificaciones para los recordatorios. Las versiones antiguas de Android también piden la ubicación para encontrar el anillo.',
        'Durante un entrenamiento al aire libre, la ubicación se registra también con la pantalla bloqueada. Los mapas vienen en la app, así que ningún servicio de mapas ve tu ruta. Las notificaciones se crean en tu teléfono y pueden mostrar el nombre de un medicamento o una lectura.',
        'La sincronización con Salud de Apple o Health Connect está desactivada hasta que la actives para cada tipo de dato. Dawnring puede escribir lecturas, sueño y entrenamientos, y leer estatura, peso y menstruación. La estatura y el peso pasan a tu perfil.',
      ],
    },
    {
      title: 'Seguridad',
      paragraphs: [
        'Todo viaja cifrado entre tu teléfono y tu cuenta, y ningún otro usuario puede leerlo. La conexión Bluetooth del anillo no está cifrada, así que un dispositivo cercano podría leer datos del anillo.',
      ],
    },
    {
      title: 'Tus opciones',
      paragraphs: [
        'En Más → Privacidad y datos puedes exportar tus datos, ver qué se subió, retirar el consentimiento o eliminar tu cuenta. Al retirarlo se borran los datos de salud de tu cuenta. Al eliminarla se borran también tu acceso y tus datos del teléfono.',
        'Al cerrar sesión, tus datos se quedan en el teléfono y solo tu cuenta puede abrirlos. Tus otros teléfonos aplican la retirada del consentimiento cuando se conectan con la sesión iniciada. Si eliminas la cuenta, pueden conservar una copia hasta que desinstales Dawnring.',
        'Los archivos que hayas compartido y los registros que ya estén en la app de salud del teléfono no se borran. El anillo conserva sus últimos días hasta que los sobrescribe.',
      ],
    },
    {
      title: 'Dudas',
      paragraphs: [
        'Usa el contacto del desarrollador que figura en la página de Dawnring en App Store o Google Play.',
      ],
    },
  ],
};

export const accountDeletionPage: typeof english.accountDeletionPage = {
  title: 'Eliminar tu cuenta',
  summary:
    'Puedes eliminar tu cuenta de Dawnring y todos sus datos cuando quieras. No se puede deshacer.',
  sections: [
    {
      title: 'En la app',
      paragraphs: [
        'Abre Más → Privacidad y datos → Eliminar la cuenta y todos los datos. Escribe la palabra de confirmación y toca Eliminar todo.',
      ],
    },
    {
      title: 'Sin la app',
      paragraphs: [
        'Escribe desde el correo de tu cuenta al contacto del desarrollador que figura en la página de Dawnring en App Store o Google Play y pídenos que la eliminemos. Nunca envíes tu contraseña.',
      ],
    },
    {
      title: 'Qué se elimina',
      paragraphs: [
        'Tu acceso y todos los registros de tu cuenta. Si lo haces en la app, también se borran tus datos de ese teléfono, incluidos los del ciclo, y se desvincula el anillo. Cualquier otro teléfono puede conservar una copia hasta que desinstales Dawnring.',
        'Los archivos que hayas compartido y los registros que ya estén en la app de salud del teléfono no se borran.',
      ],
    },
    {
      title: 'Borrar solo los datos de salud',
      paragraphs: [
        'Para conservar tu cuenta, desactiva Almacenar datos de salud en Más → Privacidad y datos.',
      ],
    },
  ],
};
