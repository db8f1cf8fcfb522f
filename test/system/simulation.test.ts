import { setUpTestServer } from '../server/setUpTestServer';
import { runSimulation } from './simulation/runSimulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);
const testServer = setUpTestServer(() => ({ logOptions: { level: 'error' } }));

it.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'converges on three devices without losing a write, with seed %i',
  async seed => {
    await expect(runSimulation(testServer, seed)).resolves.toBeUndefined();
  },
);
