import type { Profile, Reaction } from './record_types';

/** Signs of anaphylaxis or another emergency, whatever severity the user chose. */
const EMERGENCY_SYMPTOMS = [
  'facial_swelling',
  'breathing_difficulty',
  'seizure',
  'collapse',
] as const;

export const SYMPTOMS_BY_KIND = {
  human: [
    'soreness',
    'swelling',
    'fever',
    'tiredness',
    'irritability',
    'appetite_loss',
    'headache',
    'muscle_aches',
    'vomiting',
    'diarrhoea',
    'rash',
    'fainting',
    ...EMERGENCY_SYMPTOMS,
  ],
  pet: [
    'soreness',
    'lump',
    'fever',
    'tiredness',
    'appetite_loss',
    'vomiting',
    'diarrhoea',
    'itching',
    'sneezing',
    'limping',
    ...EMERGENCY_SYMPTOMS,
  ],
} as const satisfies Record<Profile['kind'], readonly string[]>;

export function needsUrgentCare({
  severity,
  symptoms,
}: Pick<Reaction, 'severity' | 'symptoms'>): boolean {
  return severity === 'severe' || EMERGENCY_SYMPTOMS.some((symptom) => symptoms.includes(symptom));
}
