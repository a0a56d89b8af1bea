/** The icons that shared code can name. Each app maps them to its own icon set. */
export type IconName =
  | 'add' | 'approve' | 'availability' | 'bookings' | 'browse' | 'business' | 'businessSettings' | 'call' | 'camera' | 'cancel' | 'card'
  | 'clients' | 'compliance' | 'copy' | 'createBusiness' | 'dashboard' | 'delete' | 'documents' | 'download' | 'edit' | 'email' | 'enterInvite'
  | 'gallery' | 'home' | 'incidents' | 'inspections' | 'invite' | 'invoices' | 'items' | 'notifications' | 'payments' | 'pickup'
  | 'print' | 'retry' | 'return' | 'send' | 'services' | 'settings' | 'share' | 'signOut' | 'transfer' | 'upload'
