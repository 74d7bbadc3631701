// Fits the network of src/transcription/network.ts by gradient descent on cross-entropy. Seeded, so it repeats.
import { createRandomSource } from '../../src/core/random';
import type { NetworkWeights } from '../../src/transcription/network';

/** `targets` are the probabilities of the classes. */
export type Example = Readonly<{ inputs: readonly number[]; targets: readonly number[] }>;

export type TrainingOptions = Readonly<{
  hiddenCount: number;
  stepCount: number;
  learningRate: number;
  weightDecay: number;
  /** The width of the uniform noise added to each input, which keeps the network from learning single performers. */
  inputNoise: number;
}>;

const NOISE_TABLE_SIZE = 8191;

class Layer {
  readonly rows: Float64Array[];
  readonly outputs: Float64Array;

  constructor(inputCount: number, unitCount: number, random: () => number) {
    this.rows = Array.from({ length: unitCount }, () =>
      new Float64Array(inputCount + 1).map(() => (2 * random() - 1) / Math.sqrt(inputCount)),
    );
    this.outputs = new Float64Array(unitCount + 1).fill(1);
  }

  /** `inputs` ends with a 1 for the bias, as `outputs` does. */
  computeOutputs(inputs: Float64Array): void {
    this.rows.forEach((row, unit) => {
      let sum = 0;
      for (let index = 0; index < row.length; index += 1)
        sum += (row[index] as number) * (inputs[index] as number);
      this.outputs[unit] = sum;
    });
  }

  moveUnit(unit: number, inputs: Float64Array, step: number): void {
    const row = this.rows[unit] as Float64Array;
    for (let index = 0; index < row.length; index += 1)
      row[index] = (row[index] as number) - step * (inputs[index] as number);
  }

  scaleWeights(factor: number): void {
    for (const row of this.rows) row.set(row.map((weight) => weight * factor));
  }

  listWeights(): number[][] {
    return this.rows.map((row) => Array.from(row, (weight) => Number(weight.toFixed(3))));
  }
}

function applyExample(
  hidden: Layer,
  output: Layer,
  inputs: Float64Array,
  targets: readonly number[],
  rate: number,
): void {
  hidden.computeOutputs(inputs);
  hidden.outputs.forEach((value, unit) => (hidden.outputs[unit] = Math.max(0, value)));
  output.computeOutputs(hidden.outputs);
  const odds = targets.map((_, unit) => Math.exp(Math.min(50, output.outputs[unit] as number)));
  const total = odds.reduce((sum, value) => sum + value);
  const errors = odds.map((value, unit) => value / total - (targets[unit] as number));
  for (let unit = 0; unit < hidden.rows.length; unit += 1) {
    if (hidden.outputs[unit] === 0) continue;
    hidden.moveUnit(
      unit,
      inputs,
      rate *
        errors.reduce(
          (sum, error, outputUnit) => sum + error * (output.rows[outputUnit]?.[unit] as number),
          0,
        ),
    );
  }
  errors.forEach((error, unit) => output.moveUnit(unit, hidden.outputs, rate * error));
}

export function trainNetwork(examples: readonly Example[], options: TrainingOptions): NetworkWeights {
  const { hiddenCount, stepCount, learningRate, weightDecay, inputNoise } = options;
  const random = createRandomSource(1);
  const inputCount = examples[0]?.inputs.length ?? 0;
  const hidden = new Layer(inputCount, hiddenCount, random);
  const output = new Layer(hiddenCount, examples[0]?.targets.length ?? 0, random);
  const noise = new Float64Array(NOISE_TABLE_SIZE + inputCount).map(() => inputNoise * (random() - 0.5));
  const inputs = new Float64Array(inputCount + 1).fill(1);
  const stepsPerDecay = 500;
  for (let step = 0; step < stepCount; step += 1) {
    const example = examples[Math.floor(random() * examples.length)] as Example;
    const noiseStart = Math.floor(random() * NOISE_TABLE_SIZE);
    for (let index = 0; index < inputCount; index += 1)
      inputs[index] = (example.inputs[index] as number) + (noise[noiseStart + index] as number);
    const rate = learningRate * (1 - step / stepCount);
    applyExample(hidden, output, inputs, example.targets, rate);
    if (step % stepsPerDecay === 0)
      [hidden, output].forEach((layer) => layer.scaleWeights(1 - stepsPerDecay * rate * weightDecay));
  }
  return { hidden: hidden.listWeights(), output: output.listWeights() };
}
