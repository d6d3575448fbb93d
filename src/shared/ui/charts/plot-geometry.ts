import {
  calculateIntensities,
  type EvaporationModel,
  type Intensities,
} from '../../formulation/evaporation';

export const CHART_HOURS = 24;
const SAMPLES_PER_HOUR = 4;

export interface PlotSize {
  width: number;
  height: number;
}

/** Returns evenly spaced samples from 0 h to `CHART_HOURS`. */
export function sampleIntensities(model: EvaporationModel): Intensities[] {
  return Array.from({ length: CHART_HOURS * SAMPLES_PER_HOUR + 1 }, (_, index) =>
    calculateIntensities(model, index / SAMPLES_PER_HOUR),
  );
}

/** Returns the path through evenly spaced `intensities`, with 100 at the top of the plot. */
export function createCurvePath(intensities: number[], { width, height }: PlotSize): string {
  'worklet';
  const points = intensities.map((intensity, index) => {
    const x = (index / (intensities.length - 1)) * width;
    const y = (1 - intensity / 100) * height;
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${points.join('L')}`;
}

/** Returns the intensity on the drawn curve at `fraction` (0 to 1) of the time axis. */
export function interpolateCurve(intensities: number[], fraction: number): number {
  'worklet';
  const position = fraction * (intensities.length - 1);
  const before = intensities[Math.floor(position)] ?? 0;
  const after = intensities[Math.ceil(position)] ?? 0;
  return before + (after - before) * (position % 1);
}
