import { validateRulesDocument, type RulesDocument } from '@/store/dataset/rules_document';

import { type PublishTarget, sendUpload } from './publishing';

/** Uploads `document` after the validation that the app applies to a download. */
export async function publishRules(document: RulesDocument, target: PublishTarget): Promise<void> {
  const json = JSON.stringify(await validateRulesDocument(document));
  const body = new FormData();
  body.append('file', new Blob([json], { type: 'application/json' }), 'rules.json');
  await sendUpload({ method: 'POST', path: '/rules', body }, target);
}
