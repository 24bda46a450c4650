import * as z from 'zod/mini'

import { countCharacters, normalizeText } from './text'

/** A form schema that normalises text on submit. Its error messages are translation keys. */
export function createTextSchema({ characterLimit, isRequired = false }) {
  return z.string().check(
    z.overwrite(normalizeText),
    z.refine((text) => !isRequired || text !== '', 'common.validation.required'),
    z.refine((text) => countCharacters(text) <= characterLimit, 'common.validation.tooLong')
  )
}
