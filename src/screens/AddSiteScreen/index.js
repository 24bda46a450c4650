export { AddSiteScreen } from './AddSiteScreen'
