import { runCampaign } from './campaign';

process.on('message', ({ seed, runs }: { seed: number; runs: number }) => {
  void runCampaign(seed, runs).then((result) => process.send?.(result));
});
