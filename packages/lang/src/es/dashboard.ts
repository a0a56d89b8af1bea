export const dashboard = {
  today: 'Hoy, {{date}}',
  counts: {
    pickupCount: 'Entregas de hoy',
    returnCount: 'Devoluciones de hoy',
    overdueInvoiceCount: 'Facturas vencidas',
    pendingDocumentCount: 'Documentos pendientes',
    openIncidentCount: 'Incidencias abiertas',
    requestCount: 'Solicitudes de reserva',
    pendingChangeCount: 'Solicitudes de cambio',
    submittedOnboardingCount: 'Clientes por aprobar',
    dueRequirementCount: 'Certificados y mantenimientos pendientes',
    pendingTransferCount: 'Transferencias por comprobar',
    overdueInspectionCount: 'Inspecciones atrasadas',
    unbilledBookingCount: 'Reservas finalizadas por facturar',
    unsettledDepositCount: 'Fianzas por liquidar',
    refundDueCount: 'Reembolsos pendientes',
  },
  review: {
    title: 'Por revisar',
    emptyHint: 'No tiene nada pendiente. Aquí aparecen las solicitudes de los clientes.',
  },
  pickup: {
    title: 'Entregas',
    emptyHint: 'No hay entregas previstas. Una reserva confirmada aparece aquí en su fecha de inicio.',
  },
  return: {
    title: 'Devoluciones',
    emptyHint: 'No hay devoluciones previstas. Una reserva en curso aparece aquí en su fecha de fin.',
  },
  setup: {
    title: 'Configure su empresa',
    progress: '{{doneCount}} de {{stepCount}} pasos completados',
    steps: {
      hasItem: { label: 'Añada su primer artículo', hint: 'Lo que alquila y su tarifa diaria.' },
      hasClient: { label: 'Invite a su primer cliente', hint: 'El cliente aporta sus propios datos y documentos.' },
      hasTransferInstructions: {
        label: 'Añada sus datos bancarios',
        hint: 'Los clientes los ven al pagar por transferencia.',
      },
      hasBooking: {
        label: 'Haga su primera reserva',
        hint: 'Elija un artículo y las fechas. Puede añadir el cliente sobre la marcha.',
      },
      hasAddress: { label: 'Añada su dirección', hint: 'Aparece en las facturas y los contratos de alquiler.' },
    },
  },
}
