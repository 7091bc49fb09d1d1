/** Maps one parsed input line to one output line. Throws if `input` has the wrong shape. */
export type Predictor = (input: unknown) => object | Promise<object>;

export interface PredictTask {
  createPredictor(): Predictor | Promise<Predictor>;
}
