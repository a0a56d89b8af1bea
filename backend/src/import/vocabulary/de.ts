import type { Synonyms } from './synonyms'

const DAILY_RATE = 'Tagespreis, Tagessatz, Tagesmiete, Preis pro Tag, Miete pro Tag, Preis Tag, pro Tag'
const DEPOSIT = 'Pfand, Sicherheitsleistung'
const EMAIL = 'E-Mail, E-Mail-Adresse, Mailadresse'
const CLIENT_NAME = 'Kundenname, Kunde, Kundin, Mieter, Mieterin'
const SURNAME = 'Nachname, Familienname'
const COMPANY = 'Firmenname, Firma'
const ITEM_NAME = 'Bezeichnung, Artikelname, Artikelbezeichnung, Artikel, Mietobjekt, Objekt, Produkt, Gerät, Fahrzeug'
const ITEM_CODE = 'Inventarnummer, Inventar-Nr., Artikelnummer, Artikel-Nr., Art.-Nr.'
const QUANTITY = 'Menge, Anzahl, Stückzahl, Stück'

export const de: Synonyms = {
  headers: {
    items: {
      name: ITEM_NAME,
      category: 'Warengruppe, Artikelgruppe, Gruppe, Typ, Art',
      dailyRate: `${DAILY_RATE}, Mietpreis, Preis`,
      code: ITEM_CODE,
      deposit: DEPOSIT,
      stockQuantity: `Bestand, ${QUANTITY}`,
      weeklyRate: 'Wochensatz, Wochenmiete, Preis pro Woche, Preis Woche',
      monthlyRate: 'Monatssatz, Monatsmiete, Preis pro Monat, Preis Monat',
      flatRate: 'Pauschale, Festpreis',
      taxRate: 'MwSt.-Satz, USt.-Satz, MwSt. %, USt. %',
      'attrs.registration': 'Kfz-Kennzeichen, amtliches Kennzeichen',
      'attrs.vin': 'FIN',
      'attrs.make': 'Marke',
      'attrs.odometer': 'km-Stand, Laufleistung',
    },
    clients: {
      name: `${CLIENT_NAME}, ${SURNAME}, ${COMPANY}`,
      legalName: COMPANY,
      email: EMAIL,
      phone: 'Telefonnummer, Tel.-Nr., Rufnummer, Mobil, Mobilnummer, Handy',
      dateOfBirth: 'Geburtstag, geboren',
      address: 'Anschrift, Straße',
      addressLine2: 'Adresszeile 2',
      houseNumber: 'Hausnr.',
      taxId: 'USt-IdNr., USt-ID, Steuernummer',
      postcode: 'PLZ',
      city: 'Stadt, Wohnort',
    },
    bookings: {
      reference: 'Buchungsnummer, Buchungs-Nr., Auftragsnummer, Auftrags-Nr., Auftrag, Vertragsnummer, Buchung',
      client: `${CLIENT_NAME}, ${EMAIL}`,
      clientEmail: EMAIL,
      item: `${ITEM_NAME}, ${ITEM_CODE}, Kennzeichen`,
      itemCode: `${ITEM_CODE}, Kennzeichen`,
      start: 'Mietbeginn, Startdatum, von, ab, Abholung, Abholdatum, Anreise',
      end: 'Mietende, Enddatum, bis, Rückgabe, Rückgabedatum, Abreise',
      quantity: QUANTITY,
      dailyRate: DAILY_RATE,
      price: 'Einzelpreis, Stückpreis, Mietpreis, Miete',
      rowTotal: 'Gesamtpreis, Gesamt, Betrag, Summe',
      deposit: DEPOSIT,
      services: 'Zusatzleistungen',
      billingPeriod: 'Abrechnung, Zahlungsweise',
      billedThrough: 'berechnet bis, bezahlt bis',
      notes: 'Notiz, Bemerkung, Bemerkungen, Anmerkung, Anmerkungen, Kommentar',
    },
  },
  surnameHeaders: SURNAME,
  values: {
    available: 'aktiv, frei, einsatzbereit, vermietet',
    maintenance: 'Wartung, Reparatur, in Reparatur, Werkstatt, defekt',
    retired: 'inaktiv, stillgelegt, verkauft',
    approved: 'aktiv, geprüft, genehmigt, ja',
    invited: 'neu, nicht begonnen, nein',
    requested: 'Anfrage, Angebot',
    confirmed: 'gebucht, reserviert',
    active: 'aktiv, läuft, abgeholt, vermietet',
    completed: 'abgeschlossen, zurückgegeben, erledigt',
    cancelled: 'Storno, abgesagt',
    once: 'einmal',
    week: 'Woche, pro Woche',
    month: 'Monat, pro Monat',
    electric: 'elektrisch',
    true: 'j, wahr',
    false: 'falsch',
  },
  headerNotes: 'Pflichtfeld, netto, brutto, Tage, TT.MM.JJJJ',
  months: { 1: 'Jänner', 3: 'Mrz' },
}
