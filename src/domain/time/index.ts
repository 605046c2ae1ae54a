export * from './arrivalDate';
export * from './localDates';
export * from './timestamps';
export * from './timeZones';
export * from './types';
export * from './units';
