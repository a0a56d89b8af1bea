import type { Synonyms } from './synonyms'

const DAILY_RATE = 'day rate, rate per day, price per day, daily price, price day, rate day, per day, daily'
const DEPOSIT = 'security deposit, deposit amount, bond'
const EMAIL = 'email, email address, client email, customer email, mail'
const CLIENT_NAME = 'client name, customer name, client, customer, full name, tenant, renter, hirer, guest'
const SURNAME = 'last name, surname, family name'
const COMPANY = 'company name, company'
const REGISTRATION = 'registration, registration number, reg, reg no, licence plate, license plate, number plate, plate'
const ITEM_NAME = 'item name, item, product name, product, asset name, asset, equipment, vehicle, property, article'
const ITEM_CODE =
  'item code, sku, product code, item number, item no, item id, asset number, asset no, asset tag, asset id, fleet number, fleet no, stock code'

export const en: Synonyms = {
  headers: {
    items: {
      name: `${ITEM_NAME}, title, description, model`,
      category:
        'item category, product category, product group, group, item type, vehicle type, equipment type, property type, type, class',
      dailyRate: `${DAILY_RATE}, rental rate, rental price, hire rate, hire price, hire charge, rate, price`,
      code: `${ITEM_CODE}, inventory number, barcode, reference, ref, id`,
      deposit: DEPOSIT,
      stockQuantity:
        'qty, stock, units, units in stock, in stock, stock qty, qty in stock, qty owned, quantity owned, qty on hand, on hand, count',
      status: 'item status, state, availability',
      weeklyRate: 'week rate, rate per week, price per week, weekly price, price week, rate week, per week, weekly',
      monthlyRate:
        'month rate, rate per month, price per month, monthly price, monthly rent, price month, rate month, per month, monthly',
      flatRate: 'flat price, flat fee, fixed price, price per event, price per hire, event rate',
      taxRate: 'vat rate, tax %, vat %',
      bufferDays: 'buffer, turnaround days',
      description: 'details',
      'attrs.registration': REGISTRATION,
      'attrs.vin': 'chassis number',
      'attrs.make': 'manufacturer, brand',
      'attrs.year': 'model year, year built',
      'attrs.fuelType': 'fuel',
      'attrs.odometer': 'mileage, km, miles',
      'attrs.serialNumber': 'serial, serial no, sn',
      'attrs.colour': 'color',
      'attrs.dimensions': 'size',
      'attrs.bedrooms': 'beds',
      'attrs.bathrooms': 'baths',
      'attrs.floorArea': 'area',
    },
    clients: {
      name: `${CLIENT_NAME}, contact name, display name, ${SURNAME}, ${COMPANY}`,
      legalName: COMPANY,
      email: EMAIL,
      phone:
        'phone number, phone no, telephone, telephone number, tel, mobile, mobile number, mobile phone, cell, cell phone',
      onboarding: 'onboarding status, onboarding state, status',
      dateOfBirth: 'dob, birth date, birthday, born',
      address: 'postal address, billing address, street address, street, address 1, address line 1, po address line 1',
      addressLine2: 'address 2, po address line 2',
      houseNumber: 'house no',
      taxId: 'vat id, vat number, vat no, tax number',
      firstName: 'given name, forename',
      postcode: 'postal code, zip, zip code, eircode, po postal code',
      city: 'town, po city',
    },
    bookings: {
      reference:
        'booking reference, booking ref, ref, booking number, booking no, booking id, order number, order no, order id, order, reservation number, contract number, contract no, contract, hire number, hire no, job number, job no, booking',
      client: `${CLIENT_NAME}, name, ${EMAIL}`,
      clientEmail: EMAIL,
      item: `${ITEM_NAME}, ${ITEM_CODE}, code, ${REGISTRATION}`,
      itemCode: `${ITEM_CODE}, code, ${REGISTRATION}`,
      start:
        'start date, from, date from, from date, rental start, hire start, lease start, begin, pickup date, pickup, date out, check in, arrival',
      end: 'end date, to, date to, to date, until, rental end, hire end, lease end, return date, return, date in, date back, due back, drop off, check out, departure',
      status: 'booking status, state',
      quantity: 'qty, units, count',
      dailyRate: DAILY_RATE,
      price: 'unit price, price per unit, price each, rental price, price override, rent',
      rowTotal: 'line total, total price, total, amount',
      deposit: DEPOSIT,
      services: 'service, extras, add-ons',
      billingPeriod: 'billing, billing cycle, billing frequency',
      billedThrough: 'billed until, billed to, billed thru, invoiced through, invoiced until, paid through, paid until',
      pickupTime: 'start time, time out',
      returnTime: 'end time, time in, time back',
      notes: 'note, comments, comment, remarks',
    },
  },
  surnameHeaders: SURNAME,
  values: {
    available: 'active, in stock, in service, ready, ok, rented, on hire',
    maintenance: 'in maintenance, repair, in repair, workshop, out of service, off road',
    retired: 'inactive, sold, disposed',
    approved: 'active, verified, complete, completed, yes',
    invited: 'new, not started, no',
    requested: 'request, pending, quote, enquiry, inquiry, tentative, provisional',
    confirmed: 'booked, reserved',
    active: 'in progress, ongoing, on hire, on rent, out, picked up, started',
    completed: 'complete, returned, off hire, finished, closed, done, ended',
    cancelled: 'canceled, void, no show',
    once: 'one-off, one time, single',
    week: 'per week, every week',
    month: 'per month, every month',
    petrol: 'gasoline, unleaded',
    gas: 'lpg, cng',
    true: 'y, x, 1',
    false: 'n, 0',
  },
  headerNotes: 'required, optional, net, gross, km, mi, miles, kg, days, yyyy-mm-dd, dd/mm/yyyy, mm/dd/yyyy',
  months: {},
}
