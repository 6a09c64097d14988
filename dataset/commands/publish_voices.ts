// Usage: MAINTAINER_TOKEN=<token> npm run voices:publish -- <api_url>
import { publishVoices } from '../lib/publish_voices';
import { runPublishCommand } from '../lib/publishing';
import entries from '../voices/voices.json';

void runPublishCommand('voices:publish', async (target) => {
  await publishVoices(entries, target);
  return `Published ${entries.length} Voices entries.`;
});
