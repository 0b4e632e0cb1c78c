import type { SignalHistory } from "./signalHistory";

/** About 6 ms at the analysis rate. */
const BLOCK_LENGTH = 64;
/**
 * A block is compared with the maximum of about 120 ms of earlier blocks. That spans the longest
 * period, and a note that recovers from a beat's null never doubles that maximum.
 */
const LOOKBACK_BLOCK_COUNT = 20;
/** Blocks left out between the lookback and the tested block, to allow for an attack's rise time. */
const RISE_BLOCK_COUNT = 1;
const MIN_ENERGY_RISE = 2;
const MIN_RESIDUAL_RISE = 6;
/** Smallest residual energy that counts, as a share of the block's energy. */
const MIN_RESIDUAL_SHARE = 0.05;
/** Leaves room in the history for the longest prediction lag. */
const MAX_BLOCK_COUNT = 54;
const NO_PREDICTION_LAG = 0;

/** Samples since the end of the first and of the last transient block. */
interface TransientSpan {
  firstAge: number;
  lastAge: number;
}

/** Examines the last `addedCount` samples. `period` is that of the latest note, if there is one. */
type FindTransients = (addedCount: number, period: number | null) => TransientSpan | null;

/** Returns the multiple of `period`, one to two blocks long, that is nearest to an integer. */
function getPredictionLag(period: number): number {
  let bestLag = Math.ceil(BLOCK_LENGTH / period) * period;
  for (let lag = bestLag + period; lag <= 2 * BLOCK_LENGTH; lag += period) {
    if (Math.abs(lag - Math.round(lag)) < Math.abs(bestLag - Math.round(bestLag))) bestLag = lag;
  }
  return Math.round(bestLag);
}

function getLookbackMaximum(values: Float64Array, blockIndex: number): number {
  const first = blockIndex + RISE_BLOCK_COUNT + 1;
  let maximum = 0;
  for (let index = first; index < first + LOOKBACK_BLOCK_COUNT; index++) {
    if (values[index] > maximum) maximum = values[index];
  }
  return maximum;
}

/**
 * A transient is a jump in energy, or in the residual of predicting the signal from its previous
 * periods. The residual reveals a new note that is no louder than the one before it.
 */
export function createTransientDetector({ samples }: SignalHistory): FindTransients {
  // Index 0 is the newest block.
  const energies = new Float64Array(MAX_BLOCK_COUNT);
  const residuals = new Float64Array(MAX_BLOCK_COUNT);

  function measureBlock(blockIndex: number, predictionLag: number): void {
    const end = samples.length - blockIndex * BLOCK_LENGTH;
    let energy = 0;
    let residual = 0;
    for (let index = end - BLOCK_LENGTH; index < end; index++) {
      const sample = samples[index];
      const error = sample - samples[index - predictionLag];
      energy += sample * sample;
      residual += error * error;
    }
    energies[blockIndex] = energy;
    residuals[blockIndex] = residual;
  }

  function isTransient(blockIndex: number): boolean {
    const energy = energies[blockIndex];
    const residual = residuals[blockIndex];
    return (
      energy > MIN_ENERGY_RISE * getLookbackMaximum(energies, blockIndex) ||
      (residual > MIN_RESIDUAL_SHARE * energy &&
        residual > MIN_RESIDUAL_RISE * getLookbackMaximum(residuals, blockIndex))
    );
  }

  return (addedCount, period) => {
    const contextCount = RISE_BLOCK_COUNT + LOOKBACK_BLOCK_COUNT + 1;
    const addedBlockCount = Math.min(
      Math.ceil(addedCount / BLOCK_LENGTH),
      MAX_BLOCK_COUNT - contextCount,
    );
    // The lookback is measured again with the current lag: a change of lag is not a transient.
    const predictionLag = period === null ? NO_PREDICTION_LAG : getPredictionLag(period);
    for (let index = 0; index < addedBlockCount + contextCount; index++) {
      measureBlock(index, predictionLag);
    }
    let span: TransientSpan | null = null;
    for (let index = 0; index < addedBlockCount; index++) {
      if (!isTransient(index)) continue;
      const age = index * BLOCK_LENGTH;
      span ??= { firstAge: age, lastAge: age };
      span.firstAge = age;
    }
    return span;
  };
}
