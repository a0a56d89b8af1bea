export const onboarding = {
  title: 'Alta de cliente',
  steps: { profile: 'Perfil', documents: 'Documentos', terms: 'Condiciones' },
  profile: {
    title: 'Sus datos',
    description: '{{businessName}} necesita estos datos antes de su primer alquiler.',
    legalNameHint: 'Tal como figura en su documento de identidad.',
  },
  documents: {
    title: 'Sus documentos',
    description: 'Tome una foto de cada documento. Solo usted y {{businessName}} pueden verlos.',
  },
  terms: {
    title: 'Condiciones de alquiler',
    description: 'Lea las condiciones de {{businessName}}.',
    acceptance: 'He leído y acepto las condiciones',
    acceptanceRequired: 'Acepte las condiciones para continuar.',
    submit: 'Enviar para revisión',
    accept: 'Aceptar condiciones',
    accepted: 'Condiciones aceptadas',
  },
  defaultTerms:
    'Confirmo que mis datos y documentos son correctos.\n\nCuidaré lo que alquile, lo devolveré a tiempo y comunicaré de inmediato cualquier daño o accidente.\n\nPagaré el precio acordado, como tarde, en la fecha de vencimiento.\n\n{{businessName}} puede conservar mis datos y documentos para gestionar mis alquileres.',
  browse: 'Ver catálogo',
  notices: {
    unfinished: {
      title: 'Complete su alta',
      line: '{{businessName}} necesita algunos datos antes de que pueda reservar. Solo le llevará unos minutos.',
      action: 'Completar alta',
    },
    submitted: {
      title: 'Enviada para revisión',
      line: '{{businessName}} está revisando sus datos. Le avisaremos del resultado.',
      action: 'Ver alta',
    },
    rejected: {
      title: 'Su alta necesita correcciones',
      line: 'Corrija sus datos o documentos y vuelva a enviarlos.',
      action: 'Corregir y reenviar',
    },
    termsChanged: {
      title: 'Nuevas condiciones por aceptar',
      line: 'Lea y acepte las condiciones actuales de {{businessName}}.',
      action: 'Leer condiciones',
    },
    approved: { title: 'Su alta está aprobada', line: '{{businessName}} ha aprobado su alta.' },
  },
}
