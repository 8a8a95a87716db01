// Bundles the app for both phones and generates both native projects, then checks what came out.
import { execSync } from 'node:child_process';
import { bundleFaults } from './bundleFaults';
import { androidFaults, iosFaults } from './projectFaults';

const OUTPUT = 'dist-native';

const expo = (command: string) => execSync(`npm run expo -- ${command}`, { stdio: 'inherit' });

// Hermes's compiler isn't published for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

expo(`export --platform android --platform ios --source-maps --output-dir ${OUTPUT} ${bytecode}`);
expo('prebuild --no-install --clean');

const faults = [
    ...bundleFaults(OUTPUT, 'android'),
    ...bundleFaults(OUTPUT, 'ios'),
    ...androidFaults(),
    ...iosFaults(),
];
console.log(faults.join('\n') || 'The bundles and the native projects pass their checks.');
process.exitCode = faults.length > 0 ? 1 : 0;
