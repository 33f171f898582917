import {
  ONES_REGISTER,
  type Program,
  type VectorInstruction,
  X_REGISTER,
} from "@/fitting/formula/compileProgram";

/** Runs a compiled program on a fixed number of x values, without allocating. */
export class Evaluator {
  /** For each stage, the values of its expressions. Each run of the stage overwrites them. */
  readonly outputs: Float64Array[][];
  private readonly scalars: number[];
  private readonly vectors: Float64Array[];

  constructor(
    private readonly program: Program,
    x: ArrayLike<number>,
  ) {
    this.scalars = [...program.scalars];
    this.vectors = program.isFixedVector.map(() => new Float64Array(x.length));
    this.vectors[ONES_REGISTER].fill(1);
    this.outputs = program.stages.map(({ outputs }) =>
      outputs.map((register) => this.vectors[register]),
    );
    this.setX(x);
  }

  setX(x: ArrayLike<number>): void {
    this.vectors[X_REGISTER].set(x);
    this.runLoops(this.program.fixedInstructions);
  }

  /** The earlier stages must have been run with the same values of the parameters that they use. */
  runStage(stageIndex: number, parameters: readonly number[]): Float64Array[] {
    const { scalars } = this;
    const { scalarInstructions, vectorInstructions } = this.program.stages[stageIndex];
    for (let index = 0; index < parameters.length; index++) scalars[index] = parameters[index];
    for (let index = 0; index < scalarInstructions.length; index++) {
      const { output, left, right, apply } = scalarInstructions[index];
      scalars[output] = apply(scalars[left], scalars[right]);
    }
    this.runLoops(vectorInstructions);
    return this.outputs[stageIndex];
  }

  private runLoops(instructions: VectorInstruction[]): void {
    const { scalars, vectors } = this;
    for (let index = 0; index < instructions.length; index++) {
      const { output, left, right, kernel, apply } = instructions[index];
      kernel(
        vectors[output],
        vectors[left.vector],
        scalars[left.scale],
        vectors[right.vector],
        scalars[right.scale],
        apply,
      );
    }
  }
}
