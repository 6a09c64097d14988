import { buildProfile } from './record_builders';

/** Eleven weeks old on the fake clock's 11 January 2027. */
export const BABY = buildProfile({ name: 'Asha', country: 'IN', birthDate: '2026-10-25' });
