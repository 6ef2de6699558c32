import { buildBundle } from '../../../dev/bundle';

/** Builds the one bundle that all workers of this run serve. */
export default async function globalSetup(): Promise<void> {
  process.env.TEST_BUNDLE = await buildBundle();
}
