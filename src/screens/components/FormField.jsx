import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { TextField } from '../../ui'

/** A TextField bound to react-hook-form. The schema's error messages are translation keys. */
export function FormField({ control, name, error, onChangeText, ...props }) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name })

  function handleChangeText(text) {
    field.onChange(text)
    onChangeText?.(text)
  }

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={handleChangeText}
      onBlur={field.onBlur}
      error={fieldState.error ? t(fieldState.error.message, { limit: props.characterLimit }) : error}
      {...props}
    />
  )
}
