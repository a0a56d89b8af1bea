export * from './image-geometry'
export * from './use-image-field'
