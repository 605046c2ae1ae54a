export * from './arrivalDate';
export * from './deviceTime';
export * from './localDates';
export * from './timestamps';
export * from './timeZones';
export * from './types';
export * from './units';
