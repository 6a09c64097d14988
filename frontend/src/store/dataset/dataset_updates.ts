import { createStore } from 'zustand/vanilla';

import type { ServiceAdapters } from '@/adapters/adapters';
import type { ApiClient } from '@/api/api_client';
import { getErrorCode } from '@/api/service_error';
import { bundledDataset } from '@/dataset/bundled_dataset';
import type { Dataset } from '@/domain/dataset/dataset';
import { DAY_MS } from '@/domain/dates/time_units';

import { loadNewestDataset, storeDataset } from './dataset_files';
import { compareRulesVersions, validateRulesDocument } from './rules_document';

const CHECK_INTERVAL_MS = DAY_MS;
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Holds the dataset in use: the bundled one or a newer, validated download. */
export class DatasetUpdates {
  readonly store = createStore<{ dataset: Dataset }>(() => ({ dataset: bundledDataset }));

  private lastCheckedAt = -Infinity;

  constructor(
    private readonly adapters: Pick<ServiceAdapters, 'buildConfig' | 'clock' | 'files'>,
    private readonly api: ApiClient,
  ) {}

  async load(): Promise<void> {
    const dataset = await loadNewestDataset(this.adapters, bundledDataset).catch(
      () => bundledDataset,
    );
    this.store.setState({ dataset });
  }

  async updateIfDue(): Promise<void> {
    if (Math.abs(this.adapters.clock.now() - this.lastCheckedAt) >= CHECK_INTERVAL_MS) {
      await this.update();
    }
  }

  /** Never rejects: after any failure the current version stays in use. */
  async update(): Promise<void> {
    this.lastCheckedAt = this.adapters.clock.now();
    try {
      await this.downloadNewerDataset();
    } catch (error) {
      if (getErrorCode(error) === 'unreachable') {
        this.lastCheckedAt = -Infinity;
      }
    }
  }

  private async downloadNewerDataset(): Promise<void> {
    const query = { since: this.store.getState().dataset.rulesVersion };
    const body = await this.api.send(
      (client) => client.GET('/rules', { params: { query } }),
      DOWNLOAD_TIMEOUT_MS,
    );
    if (body === undefined) {
      return;
    }
    const document = await validateRulesDocument(body);
    if (compareRulesVersions(document.rulesVersion, query.since) > 0) {
      await storeDataset(this.adapters, document);
      this.store.setState({ dataset: await loadNewestDataset(this.adapters, bundledDataset) });
    }
  }
}
