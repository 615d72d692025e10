/** Plays the model for one task. */
export interface Script<Input = never, Reply = unknown> {
  /** The name of the `ModelTask` that it answers. */
  task: string;
  answer(input: Input): Reply;
}
