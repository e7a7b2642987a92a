import type { AppServices } from '../appServices';

export type ImportDependencies = Pick<AppServices, 'adapters' | 'logbook' | 'syncEngine'>;
