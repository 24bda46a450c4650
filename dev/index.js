import { registerApp } from '../src/registerApp'
import { createNativeServices } from '../src/services/native'
import { createFakeBilling } from './services/createFakeBilling'

registerApp({ ...createNativeServices(), billing: createFakeBilling() })
