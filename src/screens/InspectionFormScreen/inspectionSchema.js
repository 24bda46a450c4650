import * as z from 'zod/mini'

import { getIsoDate } from '../../tools/dates'
import { ITEM_RESULTS } from '../../tools/inspections'
import { createTextSchema } from '../../tools/textSchema'

export const MAX_ITEM_COUNT = 200
export const MAX_ITEM_TEXT_LENGTH = 200
export const MAX_NOTE_LENGTH = 1000

// The form shows `action` only for a failed item, and keeps its text in case the result changes back.
const ITEM_SCHEMA = z.pipe(
  z.transform((item) => (item.result === 'fail' ? item : { ...item, action: '' })),
  z.looseObject({
    label: createTextSchema({ characterLimit: MAX_ITEM_TEXT_LENGTH, isRequired: true }),
    result: z.enum(ITEM_RESULTS, 'inspections.form.resultRequired'),
    action: createTextSchema({ characterLimit: MAX_ITEM_TEXT_LENGTH })
  })
)

/** The form's schema for a site in `timeZone`. Its error messages are translation keys. */
export function createInspectionSchema(timeZone) {
  const isNotInFuture = (date) => date <= getIsoDate(Date.now(), timeZone)
  return z.looseObject({
    date: z.string().check(z.refine(isNotInFuture, 'inspections.errors.future_date')),
    items: z.array(ITEM_SCHEMA).check(z.minLength(1)),
    note: createTextSchema({ characterLimit: MAX_NOTE_LENGTH })
  })
}
