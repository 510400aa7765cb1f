// Usage: npm run build:web -- [projectRoot] [outputDirectory]
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { providePublicDirectory, REPOSITORY_ROOT, runExpo } from './expo-cli.ts';
import { generateServiceWorker } from './service-worker.ts';

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|js|json)$/;

async function precompressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
}

async function precompressDirectory(directory: string): Promise<void> {
  const files = await readdir(directory, { recursive: true });
  const compressibleFiles = files.filter((file) => COMPRESSIBLE_FILE_PATTERN.test(file));
  await Promise.all(compressibleFiles.map((file) => precompressFile(path.join(directory, file))));
}

const projectRoot = path.resolve(process.argv[2] ?? REPOSITORY_ROOT);
const outputDirectory = path.resolve(process.argv[3] ?? path.join(projectRoot, 'dist'));

console.log('Building the web app…');
runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, projectRoot], {
  EXPO_PUBLIC_FOLDER: providePublicDirectory(projectRoot),
});
await generateServiceWorker(outputDirectory);
await precompressDirectory(outputDirectory);
console.log(`Wrote ${outputDirectory}`);
