export * from './colors';
export * from './metrics';
export * from './themedStyles';
export * from './typography';
