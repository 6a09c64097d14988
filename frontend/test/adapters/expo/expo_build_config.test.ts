import { parseBuildConfig } from '@/adapters/expo/expo_build_config';

const apiUrl = 'https://api.dosekin.test';

it('drops a trailing slash from the API address', () => {
  expect(parseBuildConfig({ apiUrl: `${apiUrl}/` }).apiUrl).toBe(apiUrl);
});

it('names the variable when the API address is missing', () => {
  expect(() => parseBuildConfig({})).toThrow('EXPO_PUBLIC_API_URL');
});

it('reads the social links in their given order', () => {
  const socialLinks = '{"YouTube":"https://a.test","Instagram":"https://b.test"}';

  expect(parseBuildConfig({ apiUrl, socialLinks }).socialLinks).toEqual([
    { name: 'YouTube', url: 'https://a.test' },
    { name: 'Instagram', url: 'https://b.test' },
  ]);
});
