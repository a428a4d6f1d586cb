/** A store's evidence of a purchase, which only that store's verifier can interpret. */
export interface PurchaseProof {
  /** Which store issued the proof, such as `apple` or `google`. */
  store: string;
  /** Apple's signed transaction, or Google's purchase token. */
  proof: string;
}
