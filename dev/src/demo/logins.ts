import { createPerson } from './definition'

/** The accounts that the local account provider lists. */
export const TEST_LOGINS = {
  alex: { ...createPerson('Alex Morgan'), description: 'Manager of Northgate Van Hire, and client of Juniper Events' },
  sam: {
    ...createPerson('Sam Taylor'),
    description: 'Client of Northgate Van Hire, Ironbark Plant & Tool and Quayside Lettings',
  },
  priya: { ...createPerson('Priya Nair'), description: 'Manager of Ironbark Plant & Tool' },
  niamh: { ...createPerson('Niamh Byrne'), description: 'Manager of Quayside Lettings' },
  jordan: { ...createPerson('Jordan Lee'), description: 'Manager of Juniper Events' },
  robin: { ...createPerson('Robin Newman'), description: 'A new user with no business' },
  casey: { ...createPerson('Casey Novak'), description: 'A second new user, to invite as a client' },
}
