export const businessSettings = {
  details: {
    title: 'Datos',
    summary: 'Nombre, contacto, zona horaria y moneda',
    description: 'Los clientes ven su nombre y sus datos de contacto en las facturas y los correos.',
    emailHint: 'Aquí llegan las respuestas a invitaciones y notificaciones.',
  },
  addon: {
    title: 'Módulo y controles',
    summary: 'Sector, documentos obligatorios y lista de control',
    description: 'El módulo define los campos de sus artículos y sugiere documentos y una lista de control.',
    requiredDocuments: 'Documentos obligatorios',
    requiredDocumentsHint: 'Todos los clientes los necesitan antes de su próxima reserva. Elija uno o escriba otro.',
    checklist: 'Lista de control de inspección',
    checklistHint: 'Cada punto se marca como Bien, Problema o N/A. Las inspecciones anteriores no cambian.',
  },
  terms: {
    title: 'Condiciones',
    summary: 'Lo que aceptan los clientes al darse de alta',
    description: 'Los clientes las aceptan al darse de alta. Cada cambio crea una versión nueva.',
    label: 'Condiciones de alquiler',
    versionHint: 'Versión {{version}}',
    defaultHint:
      'Versión {{version}}. Es el texto estándar, que se muestra en el idioma de cada cliente hasta que lo edite.',
    publishTitle: '¿Publicar la versión {{version}}?',
    publishMessage:
      'Se pedirá a sus clientes que acepten las nuevas condiciones. Lo que aceptaron antes queda registrado.',
    publish: 'Publicar',
  },
  invoicing: {
    title: 'Facturación',
    summary: 'Datos bancarios, plazo de pago y numeración',
    description: 'Cómo le pagan los clientes y los valores predeterminados de las facturas nuevas.',
    transferInstructions: 'Instrucciones de transferencia',
    transferInstructionsHint: 'Titular, número de cuenta y banco. Los clientes lo ven al pagar.',
    paymentTerm: 'Plazo de pago',
    paymentTermHint: 'Con 0, la factura vence el día en que se emite.',
    days: 'días',
    prefix: 'Prefijo del número de factura',
    prefixHint: 'Los números quedan así: {{example}}.',
  },
  tax: {
    title: 'Impuestos',
    summary: 'Tipos impositivos y si los precios incluyen impuestos',
    description: 'Se aplican a las reservas nuevas. Las existentes mantienen su impuesto.',
  },
  seasons: {
    title: 'Temporadas',
    summary: 'Tarifas más altas o más bajas en ciertas fechas',
    description:
      'Una temporada ajusta el precio del artículo en cada nuevo alquiler o periodo de facturación que empieza en ella.',
  },
  team: {
    title: 'Equipo',
    summary: 'Invitar y quitar gestores',
    description: 'Todos los gestores pueden ver y cambiar todo en esta empresa.',
    managers: 'Gestores',
    you: 'Usted',
    removeTitle: '¿Quitar a {{name}} del equipo?',
    removeMessage: 'Perderá el acceso de inmediato y se revocarán las invitaciones pendientes que haya enviado.',
    removed: 'Gestor dado de baja',
    leave: 'Salir',
    leaveTitle: '¿Salir de {{name}}?',
    leaveMessage:
      'Perderá el acceso de inmediato y se revocarán las invitaciones pendientes que haya enviado. Para volver necesitará una invitación nueva.',
  },
  calendar: {
    title: 'Enlaces de calendario',
    summary: 'Las reservas en su aplicación de calendario',
    description:
      'Vea las reservas en Google Calendar, Outlook o el Calendario de Apple. Cada enlace incluye las próximas reservas y las de los últimos {{dayCount}} días, hasta las {{eventCount}} más cercanas a hoy.',
  },
  api: {
    title: 'Claves de API',
    summary: 'Acceso para su sitio web y otros programas',
    description:
      'Permita que su sitio web u otro programa trabaje con esta empresa. Una clave deja de funcionar cuando se va el gestor que la creó.',
  },
  audit: {
    title: 'Registro de auditoría',
    summary: 'Quién cambió qué y cuándo',
    description: 'Quién cambió qué y cuándo. Busque por el nombre o el número de un registro.',
  },
}
