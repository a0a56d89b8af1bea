import { fetchConcatenatedPage } from '../db/concatenated-pages'
import type { Handler } from '../routes/handler'
import { fetchExpiryIssues, fetchMissingIssues } from '../services/compliance.service'

export const listCompliance: Handler<'listCompliance'> = (context, { query }) =>
  fetchConcatenatedPage(query, [
    (paging) => fetchExpiryIssues(context, { ...query, ...paging }),
    (paging) => fetchMissingIssues(context, { ...query, ...paging }),
  ])
