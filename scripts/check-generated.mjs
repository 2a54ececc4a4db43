// Fails when regenerating the OpenAPI file and the API client changes either.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const CLIENT_DIRECTORY = 'src/api/generated';

function readGeneratedFiles() {
  const clientPaths = readdirSync(CLIENT_DIRECTORY, { recursive: true })
    .filter(name => name.endsWith('.ts'))
    .map(name => path.join(CLIENT_DIRECTORY, name));
  return ['server/openapi.json', ...clientPaths.sort()]
    .map(filePath => readFileSync(filePath, 'utf8'))
    .join();
}

const previousContent = readGeneratedFiles();
execSync('npm run generate', { stdio: 'inherit' });
if (readGeneratedFiles() !== previousContent) {
  console.error(
    `server/openapi.json or ${CLIENT_DIRECTORY} was stale. Commit the regenerated files.`,
  );
  process.exitCode = 1;
}
