import { closePhones, startHarness, stopHarness } from './openApp';

/** Covers a cold export of the preview. */
const START_TIMEOUT_MS = 900_000;

beforeAll(startHarness, START_TIMEOUT_MS);
afterEach(async () => expect(await closePhones()).toEqual([]));
afterAll(stopHarness);
