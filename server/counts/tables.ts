/** Maintained by triggers on `amen` and `post`. */
export interface CountTables {
  amen_count: { ref: string; total: number };
  /** Counts the Voices whose status is `visible`. */
  voice_count: { ref: string; total: number };
}
