// `npm start`: installs, builds and serves the demo. Arguments go to `warehouse-pos serve`.
import { runNode } from './commands.js';
import { installPackages } from './install.js';

try {
  await installPackages();
  await runNode(['scripts/build.js'], { show: true });
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

console.log(
  'Demo accounts: cashier, receiver, picker, counter, manager. Password: demo. Manager PIN: 246810.',
);
// In this process, so that a signal sent to it reaches the server.
process.argv.splice(2, 0, 'serve', '--demo');
await import('../server/cli/main.js');
