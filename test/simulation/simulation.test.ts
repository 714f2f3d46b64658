import { runSimulation } from './simulation';

test('the invariants hold through random actions, faults and kills', async () => {
    await expect(runSimulation({ numRuns: 200, seed: 20270111 })).resolves.toBeUndefined();
});
