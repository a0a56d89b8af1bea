import type { Synonyms } from './synonyms'

const DAILY_RATE = 'precio por día, precio diario, tarifa por día, precio día'
const CLIENT_NAME = 'nombre del cliente, cliente, arrendatario, inquilino'
const SURNAME = 'apellidos, apellido'
const ITEM_NAME = 'nombre del artículo, artículo, producto, equipo, vehículo, inmueble'

export const es: Synonyms = {
  headers: {
    items: {
      name: ITEM_NAME,
      category: 'familia, grupo, tipo',
      dailyRate: `${DAILY_RATE}, tarifa, precio`,
      code: 'código de artículo, referencia',
      deposit: 'depósito, garantía',
      stockQuantity: 'existencias, unidades',
      weeklyRate: 'precio por semana',
      monthlyRate: 'precio por mes, renta mensual',
      taxRate: 'tipo de IVA, IVA %',
    },
    clients: {
      name: `${CLIENT_NAME}, nombre completo, ${SURNAME}, razón social`,
      email: 'correo',
      phone: 'móvil, celular',
      address: 'domicilio',
      taxId: 'NIF, CIF, RFC',
      city: 'localidad, población',
    },
    bookings: {
      reference: 'número de reserva, número de contrato, reserva',
      client: `${CLIENT_NAME}, correo electrónico, correo`,
      clientEmail: 'correo electrónico, correo',
      item: `${ITEM_NAME}, matrícula`,
      start: 'fecha de inicio, desde, entrega, recogida',
      end: 'fecha de fin, hasta, devolución',
      quantity: 'unidades',
      dailyRate: DAILY_RATE,
      price: 'precio unitario, renta',
      rowTotal: 'precio total, importe',
      notes: 'observaciones, comentarios',
    },
  },
  surnameHeaders: SURNAME,
  ambiguousNameHeaders: 'nombre',
  values: {
    available: 'activo, alquilado',
    maintenance: 'en mantenimiento, en reparación, taller',
    retired: 'inactivo, baja, vendido',
    requested: 'pendiente, presupuesto',
    confirmed: 'confirmado, reservado, reservada',
    completed: 'finalizado, devuelto',
    cancelled: 'cancelado, anulada',
  },
  headerNotes: 'obligatorio, opcional, sin IVA, con IVA, días, DD/MM/AAAA',
  months: {},
}
