import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../paths';
import { runCommand } from '../runCommand';
import { generateAndroidFiles } from './android';
import { generateIosFiles } from './ios';

runCommand(async () => {
    const files = { ...(await generateIosFiles()), ...generateAndroidFiles() };
    for (const [relativePath, content] of Object.entries(files)) {
        const outputPath = path.join(REPOSITORY_ROOT, relativePath);
        mkdirSync(path.dirname(outputPath), { recursive: true });
        writeFileSync(outputPath, content);
        process.stdout.write(`${relativePath}\n`);
    }
});
