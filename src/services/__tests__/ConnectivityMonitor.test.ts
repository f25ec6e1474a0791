import { ConnectivityMonitor } from '../ConnectivityMonitor';

it('reports phoneOffline when a response that was in flight follows the loss of the network', () => {
  const monitor = new ConnectivityMonitor();
  monitor.recordNetworkState(false);
  monitor.recordResponse();

  monitor.recordFailure();

  expect(monitor.getSnapshot().status).toBe('phoneOffline');
});

it('disregards a failure without a network once the network returns', () => {
  const monitor = new ConnectivityMonitor();
  monitor.recordNetworkState(false);
  monitor.recordFailure();

  monitor.recordNetworkState(true);

  expect(monitor.getSnapshot().status).toBe('online');
});
