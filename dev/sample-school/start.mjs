import { SAMPLE_SCHOOL_PORT } from '../scripts/addresses.mjs';
import { startServer } from '../scripts/start-server.mjs';
import { createSampleSchool } from './create-sample-school.mjs';

await startServer(createSampleSchool().app, SAMPLE_SCHOOL_PORT);
