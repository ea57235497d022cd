export * from './marketFixtures';
export * from './memoryStorage';
export * from './renderScreen';
export * from './routeStubs';
export * from './testServices';
export * from './testUser';
export * from './testWebSocket';
