export const settings = {
  profile: 'Perfil',
  phoneHint: 'Las empresas a las que pertenece pueden ver este número.',
  profileSaved: 'Perfil guardado',
  preferences: 'Preferencias',
  emailNotifications: 'Notificaciones por correo',
  emailNotificationsHint: 'Reservas, facturas, documentos y avisos de caducidad.',
  businesses: 'Sus empresas',
  activeBusiness: 'Actual',
  account: 'Cuenta',
  signOut: {
    label: 'Cerrar sesión',
    unsentTitle: {
      one: '¿Cerrar sesión con {{count}} envío pendiente?',
      other: '¿Cerrar sesión con {{count}} envíos pendientes?',
    },
    unsentMessage:
      'Los informes y documentos sin enviar se quedan en este dispositivo y se enviarán cuando vuelva a iniciar sesión aquí.',
  },
  deletion: {
    label: 'Eliminar cuenta',
    hint: 'Podrá eliminar su cuenta cuando sus reservas, facturas e incidencias estén resueltas.',
    title: '¿Eliminar su cuenta?',
    description:
      'Se eliminan su acceso, su perfil y sus documentos de todas las empresas, y se cancelan sus solicitudes de reserva. La empresa conserva las facturas emitidas. No se puede deshacer.',
    instruction: 'Escriba {{email}} para confirmar.',
    done: 'Su cuenta se ha eliminado',
  },
}
