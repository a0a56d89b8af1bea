import { describe, expect, test } from '@jest/globals'
import { assessEligibility, listComplianceIssues, listDocumentWarnings, type DocumentSummary } from '../src'

const TODAY = '2031-03-10'
const REQUIRED_TYPES = ['driving_licence']

const createLicence = (expiry: string | null, status: DocumentSummary['status'] = 'approved'): DocumentSummary => ({
  type: 'driving_licence',
  status,
  expiry,
})

describe('assessEligibility', () => {
  test.each<[string, DocumentSummary[], string | undefined]>([
    ['no document', [], 'missing'],
    ['a rejected document', [createLicence(null, 'rejected')], 'missing'],
    ['a pending document', [createLicence(null, 'pending')], 'pending'],
    ['a document that expired yesterday', [createLicence('2031-03-09')], 'expired'],
    [
      'an expired document with a pending renewal',
      [createLicence('2031-03-09'), createLicence(null, 'pending')],
      'pending',
    ],
    ['a document that expires today', [createLicence(TODAY)], undefined],
    ['a document with no expiry', [createLicence(null), createLicence('2031-03-09')], undefined],
    ['an approved renewal', [createLicence('2031-03-09'), createLicence('2041-03-09')], undefined],
    ['a valid document with a pending renewal', [createLicence(TODAY), createLicence(null, 'pending')], undefined],
    ['a type in another case and spacing', [{ ...createLicence(null), type: 'Driving\u00a0 LICENCE' }], undefined],
    ['a document of another type', [{ ...createLicence(null), type: 'photo_id' }], 'missing'],
  ])('assesses %s', (_, documents, expectedState) => {
    expect(assessEligibility({ onboarding: 'approved', documents }, REQUIRED_TYPES, TODAY)).toEqual({
      isEligible: expectedState === undefined,
      isOnboardingApproved: true,
      missingDocuments: expectedState ? [{ type: 'driving_licence', state: expectedState }] : [],
    })
  })

  test.each(['invited', 'in_progress', 'submitted', 'rejected'] as const)(
    'refuses onboarding state %s',
    (onboarding) => {
      expect(assessEligibility({ onboarding, documents: [] }, [], TODAY)).toEqual({
        isEligible: false,
        isOnboardingApproved: false,
        missingDocuments: [],
      })
    },
  )
})

test('listDocumentWarnings reports a required document that expires before the last day of a rental', () => {
  const documents = [createLicence('2031-03-14'), { ...createLicence('2031-03-11'), type: 'insurance' }]

  expect(listDocumentWarnings(documents, REQUIRED_TYPES, '2031-03-15')).toEqual([
    { type: 'driving_licence', expiry: '2031-03-14' },
  ])
  expect(listDocumentWarnings(documents, REQUIRED_TYPES, '2031-03-14')).toEqual([])
  expect(listDocumentWarnings([...documents, createLicence(null)], REQUIRED_TYPES, '2031-03-15')).toEqual([])
})

describe('listComplianceIssues', () => {
  test.each([
    ['2031-03-09', ['expired']],
    ['2031-03-10', ['expiring']],
    ['2031-04-09', ['expiring']],
    ['2031-04-10', []],
  ])('gives expiry %s the states %j', (expiry, expectedStates) => {
    const issues = listComplianceIssues([createLicence(expiry)], REQUIRED_TYPES, TODAY)

    expect(issues.map(({ state }) => state)).toEqual(expectedStates)
  })

  test('returns one issue per type, for the latest approved expiry', () => {
    const documents = [createLicence('2030-01-01'), createLicence('2031-03-20'), createLicence(null, 'pending')]

    expect(listComplianceIssues(documents, REQUIRED_TYPES, TODAY)).toEqual([
      { documentType: 'driving_licence', state: 'expiring', expiry: '2031-03-20' },
    ])
  })

  test('reports a type that is not required only when it is expiring or expired', () => {
    const documents = [createLicence('2031-03-01'), { ...createLicence(null, 'pending'), type: 'insurance' }]

    expect(listComplianceIssues(documents, ['photo_id'], TODAY)).toEqual([
      { documentType: 'photo_id', state: 'missing', expiry: null },
      { documentType: 'driving_licence', state: 'expired', expiry: '2031-03-01' },
    ])
  })
})
