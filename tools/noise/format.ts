/** Half of a phone's 48 kHz output rate. Four 16-bit loops at this rate and length total just under 6 MB. */
export const SAMPLE_RATE_HZ = 24_000;
export const LOOP_SECONDS = 31;
export const LOOP_SAMPLE_COUNT = SAMPLE_RATE_HZ * LOOP_SECONDS;
