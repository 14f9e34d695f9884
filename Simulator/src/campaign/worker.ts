import { parentPort } from 'node:worker_threads';
import { alarmCampaign } from './alarms/run';
import { explainFailure, runStories, type Campaign } from './campaign';
import { doseCampaign } from './dose/run';

const CAMPAIGNS = { dose: doseCampaign, alarms: alarmCampaign } satisfies Record<string, Campaign>;
export type CampaignName = keyof typeof CAMPAIGNS;

/** Without `runs`, it asks for the explanation of that seed's failure. */
export interface Job {
  name: CampaignName;
  seed: number;
  runs?: number;
}

parentPort?.on('message', ({ name, seed, runs }: Job) => {
  const campaign: Campaign = CAMPAIGNS[name];
  const work = runs ? runStories(campaign, seed, runs) : explainFailure(campaign, seed);
  void work.then((result) => parentPort?.postMessage(result));
});
