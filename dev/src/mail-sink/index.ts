export * from './smtp-sink'
