export * from './fields';
export * from './garminFonts';
export * from './phoneMessages';
export * from './readingPrefs';
export * from './watchFamilies';
export * from './watchMessages';
