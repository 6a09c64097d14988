// Usage: npm run -s dataset:preview < profiles.jsonl
import { createInterface } from 'node:readline';

import { bundledDataset } from '@/dataset/bundled_dataset';

import { previewSchedule } from '../lib/preview_schedule';

createInterface({ input: process.stdin }).on('line', (line) => {
  // `trim` also removes a byte order mark.
  const request = line.trim();
  if (request === '') return;
  const result = previewSchedule(request, bundledDataset);
  console.log(JSON.stringify(result));
  if ('error' in result) {
    console.error(`Profile ${JSON.stringify(result.id)}: ${result.error}`);
    process.exitCode = 1;
  }
});
