export * from './guideSlice'
