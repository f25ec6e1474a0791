import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '../../services/api/types';
import type { VehicleStatusUpdate } from '../vehicles/types';
import { applyStatusUpdates } from '../vehicles/vehicleCache';
import { Batcher } from './Batcher';

export type Topic = Schemas['Topic'];

export const UPDATE_INTERVAL_MS = 1_000;

/** Applies socket messages to the query cache, at most once a second for each kind of data. */
export class CacheUpdater {
  private readonly statusBatcher: Batcher<VehicleStatusUpdate>;
  private readonly topicBatchers = new Map<Topic, Batcher<Topic>>();

  constructor(private readonly queryClient: QueryClient) {
    this.statusBatcher = new Batcher(UPDATE_INTERVAL_MS, (updates) =>
      applyStatusUpdates(queryClient, updates),
    );
  }

  queueStatusUpdates(updates: VehicleStatusUpdate[]): void {
    this.statusBatcher.addItems(updates);
  }

  queueRefetch(topics: Topic[]): void {
    for (const topic of topics) {
      const batcher =
        this.topicBatchers.get(topic) ??
        new Batcher(UPDATE_INTERVAL_MS, () => this.refetchTopic(topic));
      this.topicBatchers.set(topic, batcher);
      batcher.addItems([topic]);
    }
  }

  private async refetchTopic(topic: Topic): Promise<void> {
    const queryKey = [topic];
    // A request in flight may predate the change. It completes first, so that frequent changes on
    // a slow connection cannot cancel every request.
    await this.queryClient.refetchQueries(
      { queryKey, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    await this.queryClient.invalidateQueries({ queryKey });
  }
}
