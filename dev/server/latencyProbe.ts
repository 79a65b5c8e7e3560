/** The document that the latency baselines write. Any signed-in user can read a landmark. */
export const PROBE_PATH = 'campuses/benchmark/landmarks/probe';
