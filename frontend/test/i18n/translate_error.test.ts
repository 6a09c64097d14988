import { ServiceError } from '@/api/service_error';
import { getI18n } from '@/i18n/i18n';
import { translateError } from '@/i18n/translate_error';

const { t } = getI18n('en');

it('names the limit that was reached', () => {
  expect(translateError(t, new ServiceError('profile_limit'))).toContain('100');
});

it('names the wait of a rate limit', () => {
  const error = new ServiceError('rate_limited', { retryAfterSeconds: 130 });

  expect(translateError(t, error)).toContain('3 minutes');
});

it.each([new ServiceError('route_not_found'), new TypeError('x is undefined')])(
  'hides the technical text of %s',
  (error) => {
    expect(translateError(t, error)).toBe('Something went wrong. Please try again.');
  },
);
