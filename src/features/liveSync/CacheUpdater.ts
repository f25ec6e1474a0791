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
    this.statusBatcher = new Batcher(UPDATE_INTERVAL_MS, async (updates) => {
      await this.waitForRequests('vehicles');
      applyStatusUpdates(queryClient, updates);
    });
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
    await this.waitForRequests(topic);
    await this.queryClient.invalidateQueries({ queryKey: [topic] });
  }

  /**
   * The response to a request in flight may predate a message, so it must be cached first.
   * Cancelling it instead would let frequent messages starve a slow connection.
   */
  private waitForRequests(topic: Topic): Promise<void> {
    return this.queryClient.refetchQueries(
      { queryKey: [topic], fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
  }
}
