import { useEffect } from 'react'
import { useDispatch } from 'react-redux'

import { draftSaved } from '../../store/inspections'

/** While `isEnabled`, stores the values of `form` as a draft after every change. */
export function useDraftAutosave(form, { isNew, isEnabled }) {
  const dispatch = useDispatch()

  useEffect(() => {
    if (!isEnabled) return undefined
    let savedJson = JSON.stringify(form.getValues())

    function saveDraft() {
      const json = JSON.stringify(form.getValues())
      if (json === savedJson) return
      savedJson = json
      // The store freezes what it receives and the form mutates its values, so this is a copy.
      dispatch(draftSaved({ content: JSON.parse(json), isNew }))
    }

    return form.subscribe({ formState: { values: true }, callback: saveDraft })
  }, [dispatch, form, isEnabled, isNew])
}
