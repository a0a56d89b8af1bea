export * from './image-geometry'
export * from './use-gallery-images'
export * from './use-image-field'
