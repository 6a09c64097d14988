import { validateRulesDocument, type RulesDocument } from '@/store/dataset/rules_document';

export interface PublishTarget {
  apiUrl: string;
  maintainerToken: string;
  fetch(request: Request): Promise<Response>;
}

/** Uploads `document` after the validation that the app applies to a download. */
export async function publishRules(document: RulesDocument, target: PublishTarget): Promise<void> {
  const json = JSON.stringify(await validateRulesDocument(document));
  const body = new FormData();
  body.append('file', new Blob([json], { type: 'application/json' }), 'rules.json');
  const url = `${target.apiUrl.replace(/\/$/, '')}/rules`;
  const headers = { Authorization: `Bearer ${target.maintainerToken}` };
  const response = await target
    .fetch(new Request(url, { method: 'POST', headers, body }))
    .catch(() => {
      throw new Error(`Cannot reach ${url}`);
    });
  if (!response.ok) {
    throw new Error(`POST ${url} answered ${response.status}: ${await response.text()}`);
  }
}
