import type { TFunction } from 'i18next';
import type * as yup from 'yup';

import { LIMITS } from '@/domain/records/limits';

import { createTextSchema } from '../forms/text_rules';

export function createFamilyNameSchema(t: TFunction): yup.StringSchema<string> {
  return createTextSchema(t, LIMITS.nameLength).required(t('onboarding.newFamily.nameRequired'));
}
