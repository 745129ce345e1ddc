export * from './conflicts'
export * from './fields'
export * from './purge'
export * from './records'
