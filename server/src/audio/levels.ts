function computeRootMeanSquare(samples: Int16Array): number {
  let sumOfSquares = 0;
  for (const sample of samples) sumOfSquares += sample * sample;

  return samples.length === 0 ? 0 : Math.sqrt(sumOfSquares / samples.length);
}

/** Divides `samples` into `frameCount` equal frames and returns the RMS amplitude of each. */
export function computeFrameLevels(samples: Int16Array, frameCount: number): number[] {
  const frameLength = samples.length / frameCount;

  return Array.from({ length: frameCount }, (_, index) =>
    computeRootMeanSquare(samples.subarray(Math.floor(index * frameLength), Math.floor((index + 1) * frameLength))),
  );
}
