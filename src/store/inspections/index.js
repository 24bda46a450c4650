export * from './inspectionsSlice'
