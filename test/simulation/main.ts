import { parseArgs } from 'node:util';
import { runSimulation } from './simulation';

const { values } = parseArgs({
    options: { runs: { type: 'string', default: '1000' }, seed: { type: 'string', default: '1' } },
});

runSimulation({ numRuns: Number(values.runs), seed: Number(values.seed) }).then(() =>
    process.stdout.write(`${values.runs} sequences from seed ${values.seed} kept every invariant\n`),
);
