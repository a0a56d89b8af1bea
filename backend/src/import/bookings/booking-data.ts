import {
  amountSchema,
  categorySchema,
  createPercentSchema,
  dateSchema,
  discountInputSchema,
  idSchema,
  nameSchema,
  quantitySchema,
  readingSchema,
  seasonInputSchema,
} from '@rentlark/contract'
import { SERVICE_UNITS } from '@rentlark/domain'
import * as z from 'zod'

// What the export and the import of bookings share.

const ID_PREFIX_LENGTH = 6

const taxShape = { taxRate: createPercentSchema(0, 100).optional(), taxName: nameSchema.optional() }

/** The `data` cell of an exported row. A missing key means none, not the importing business's default. */
export const bookingDataSchema = z
  .object({
    /** Present where the email or the code does not identify the record. */
    clientId: idSchema,
    itemId: idSchema,
    /** Archived records are in no other export, so the import creates them. */
    isClientArchived: z.boolean(),
    archivedItemCategory: categorySchema,
    /** The item went into maintenance, or was retired, after it was booked. */
    isItemUnavailable: z.boolean(),
    /** The item's name on the booking, if it has since been renamed. */
    name: nameSchema,
    weeklyRate: amountSchema,
    monthlyRate: amountSchema,
    flatRate: amountSchema,
    dailyAllowance: readingSchema,
    usagePrice: amountSchema,
    seasons: z.array(seasonInputSchema),
    swapDate: dateSchema,
    ...taxShape,
    services: z.array(
      z.object({ name: nameSchema, qty: quantitySchema, price: amountSchema, per: z.enum(SERVICE_UNITS), ...taxShape }),
    ),
    discount: discountInputSchema,
    pricesIncludeTax: z.boolean(),
    pickupDate: dateSchema,
    returnDate: dateSchema,
  })
  .partial()

export type BookingData = z.output<typeof bookingDataSchema>

/** Identifies a booking that has no reference. The part of the id keeps it from matching in another business. */
export const buildOwnReference = ({ id, number }: { id: string; number: number }): string =>
  `#${number}-${id.slice(0, ID_PREFIX_LENGTH)}`

/** Returns the booking number in a result of `buildOwnReference`. */
export const parseOwnReference = (reference: string): number | undefined =>
  Number(/^#(\d{1,9})-/.exec(reference)?.[1]) || undefined

export const formatServices = (services: { name: string; qty: number }[]): string =>
  services.map(({ name, qty }) => (qty === 1 ? name : `${qty} x ${name}`)).join('; ')
