import type { TFunction } from 'i18next';

import type { Reaction, Severity } from '@/domain/records/record_types';
import { joinDetails } from '@/i18n/text_lists';

import type { Tone } from '../theme/palette';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  mild: 'neutral',
  moderate: 'due',
  severe: 'overdue',
};

/** The chosen symptoms and the free text. A symptom of a newer app version is left out. */
export function describeSymptoms(t: TFunction, { symptoms, notes }: Reaction): string {
  const names = symptoms.map((symptom) => t(`dose.symptoms.${symptom}`, { defaultValue: '' }));
  return joinDetails([...names, notes]);
}
