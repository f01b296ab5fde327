import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beeps } from '../standins/hike/beeps';

writeFileSync(join(__dirname, '../../app/assets/alert.wav'), beeps([1760, 1320, 1760, 1320, 1760]));
