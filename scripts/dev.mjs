// Starts the development stack. With --e2e it starts an isolated one for Playwright.
import concurrently from 'concurrently';

const isE2e = process.argv.includes('--e2e');

function createServerCommand(name, command) {
  return { name, command: `poetry run ${command}`, cwd: 'server' };
}

const commands = [
  createServerCommand('mail', 'python -m dev.mail_catcher'),
  createServerCommand(
    'api',
    `python -m dev.api ${isE2e ? '--workers 2' : '--reload'}`,
  ),
  createServerCommand(
    'worker',
    'celery --quiet --app dev.worker:celery worker --beat --concurrency 2 --loglevel warning',
  ),
];
if (!isE2e) {
  commands.push(
    { name: 'metro', command: 'react-native start --no-interactive' },
    {
      name: 'preview',
      command: 'vite --config dev/preview/vite.config.mjs --clearScreen false',
    },
  );
}

concurrently(commands, {
  killOthersOn: ['failure', 'success'],
  prefixColors: ['auto'],
}).result.catch(() => {
  process.exitCode = 1;
});
