export * from './panel'
export * from './scenarios'
export * from './scoring'
export * from './steps'
