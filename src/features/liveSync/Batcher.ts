/**
 * Passes the first items to `handleBatch` at once. Later items are collected until that call has
 * completed and `intervalMs` has passed.
 */
export class Batcher<Item> {
  private items: Item[] = [];
  private isBusy = false;

  constructor(
    private readonly intervalMs: number,
    private readonly handleBatch: (items: Item[]) => void | Promise<void>,
  ) {}

  addItems(items: Item[]): void {
    this.items = this.items.concat(items);
    if (!this.isBusy) void this.flushItems();
  }

  private async flushItems(): Promise<void> {
    this.isBusy = this.items.length > 0;
    if (!this.isBusy) return;
    try {
      await this.handleBatch(this.items.splice(0));
    } finally {
      setTimeout(() => this.flushItems(), this.intervalMs);
    }
  }
}
