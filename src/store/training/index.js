export * from './trainingSlice'
