import { buildRulesDocument } from '@test/builders/rules_document_builder';

import { publishRules } from '../../lib/publish_rules';
import { createTarget } from './publish_target';

it('uploads the document as a file', async () => {
  const target = createTarget();
  const document = buildRulesDocument('2030.1');

  await publishRules(document, target);

  const [request] = target.fetch.mock.calls[0]!;
  const file = (await request.formData()).get('file') as Blob;
  expect(request.url).toBe('https://api.dosekin.test/rules');
  expect(JSON.parse(await file.text())).toEqual(document);
});

it('sends the maintainer token', async () => {
  const target = createTarget();

  await publishRules(buildRulesDocument('2030.1'), target);

  expect(target.fetch.mock.calls[0]![0].headers.get('Authorization')).toBe('Bearer secret');
});

it('uploads nothing that the app would refuse', async () => {
  const target = createTarget();

  await expect(publishRules(buildRulesDocument('2030.1', { pets: {} }), target)).rejects.toThrow(
    '"pets"',
  );
  expect(target.fetch).not.toHaveBeenCalled();
});

it("reports the server's refusal", async () => {
  const target = createTarget(new Response('{"code":"rules_version_not_newer"}', { status: 409 }));

  await expect(publishRules(buildRulesDocument('2030.1'), target)).rejects.toThrow(
    'rules_version_not_newer',
  );
});
