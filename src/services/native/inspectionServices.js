import { DatePicker } from './DatePicker'
import { photos } from './photos'

export function createInspectionServices() {
  return { DatePicker, photos }
}
