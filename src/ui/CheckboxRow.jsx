import { Icon } from './Icon'
import { RadioRow } from './RadioRow'

export function CheckboxRow({ value, onValueChange, ...props }) {
  return (
    <RadioRow
      role="checkbox"
      isOutlined
      isSelected={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={value ? 'primary' : 'onSurfaceVariant'}
        />
      }
      {...props}
    />
  )
}
