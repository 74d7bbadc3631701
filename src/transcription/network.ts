// A small neural network with one hidden layer. dev/training/ fits the weights in models/.

/** Each row holds a unit's weights and then its bias. */
export type NetworkWeights = Readonly<{
  hidden: readonly (readonly number[])[];
  output: readonly (readonly number[])[];
}>;

function computeUnit(row: readonly number[], inputs: readonly number[]): number {
  let sum = row[inputs.length] as number;
  for (let index = 0; index < inputs.length; index += 1)
    sum += (row[index] as number) * (inputs[index] as number);
  return sum;
}

/** Returns the probability of each class. */
export function classifyInputs(weights: NetworkWeights, inputs: readonly number[]): number[] {
  const hidden = weights.hidden.map((row) => Math.max(0, computeUnit(row, inputs)));
  const scores = weights.output.map((row) => computeUnit(row, hidden));
  const highestScore = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - highestScore));
  const total = odds.reduce((sum, value) => sum + value);
  return odds.map((value) => value / total);
}
