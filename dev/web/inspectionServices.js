import { browserPhotos } from '../services/browserPhotos'
import { CalendarDatePicker } from '../services/CalendarDatePicker'

export function createInspectionServices() {
  return { DatePicker: CalendarDatePicker, photos: browserPhotos }
}
