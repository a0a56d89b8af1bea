import type { Synonyms } from './synonyms'

const DAILY_RATE = 'prix par jour, prix journalier, tarif par jour, tarif jour, prix jour'
const EMAIL = 'adresse e-mail, courriel'
const CLIENT_NAME = 'nom du client, locataire'
const SURNAME = 'nom de famille'
const ITEM_NAME = 'désignation, libellé, bien, produit, matériel, véhicule'

export const fr: Synonyms = {
  headers: {
    items: {
      name: ITEM_NAME,
      category: 'famille',
      dailyRate: `${DAILY_RATE}, tarif, prix`,
      code: 'code du bien, code article, numéro de parc',
      deposit: 'dépôt de garantie',
      stockQuantity: 'qté',
      weeklyRate: 'prix par semaine, tarif semaine',
      monthlyRate: 'prix par mois, loyer mensuel',
      taxRate: 'taux de TVA, TVA %',
    },
    clients: {
      name: `${CLIENT_NAME}, ${SURNAME}, raison sociale`,
      email: EMAIL,
      phone: 'numéro de téléphone, portable',
      taxId: 'numéro de TVA, SIRET',
    },
    bookings: {
      reference: 'numéro de réservation, numéro de contrat',
      client: `${CLIENT_NAME}, ${EMAIL}`,
      clientEmail: EMAIL,
      item: `${ITEM_NAME}, immatriculation`,
      start: 'date de début, du, date de retrait',
      end: 'date de fin, au, date de retour, retour',
      quantity: 'qté',
      dailyRate: DAILY_RATE,
      price: 'prix unitaire, loyer',
      rowTotal: 'prix total, montant',
      notes: 'remarques, commentaire',
    },
  },
  surnameHeaders: SURNAME,
  values: {
    available: 'actif, en service, loué',
    maintenance: 'en maintenance, en réparation',
    retired: 'inactif, vendu',
    requested: 'devis',
    confirmed: 'confirmé, réservé, réservée',
    completed: 'terminé, rendu',
    cancelled: 'annulé',
  },
  headerNotes: 'obligatoire, facultatif, HT, TTC, jours, JJ/MM/AAAA',
  months: {},
}
