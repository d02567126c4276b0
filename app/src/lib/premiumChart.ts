import { GENDERS, type Gender } from '@naranhi/core/lib/catalog';
import { sameTerms, type PremiumPoint } from './premiumTable';

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface PlottedPoint extends PremiumPoint {
  x: number;
  y: number;
}

/** Consecutive ages on equal terms. A run of one point is drawn as a dot. */
export interface ChartRun {
  gender: Gender;
  points: PlottedPoint[];
}

export interface PremiumChart {
  runs: ChartRun[];
  ageTicks: { age: number; x: number }[];
  amountTicks: { amountKrw: number; y: number }[];
}

const AMOUNT_INTERVALS = 4;
const AGE_INTERVALS = 5;

/** The smallest of 1, 2, 5, 10, 20… that cuts a span into at most so many intervals. */
function roundStep(span: number, intervals: number): number {
  const least = Math.max(1, span / intervals);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  return ([1, 2, 5].find((factor) => factor * magnitude >= least) ?? 10) * magnitude;
}

function multiplesBetween(step: number, from: number, to: number): number[] {
  const first = Math.ceil(from / step);
  return Array.from({ length: Math.floor(to / step) - first + 1 }, (_, i) => (first + i) * step);
}

/** A line would suggest a premium at every age under it, so it stops at each gap. */
function runsOf(gender: Gender, points: readonly PlottedPoint[]): ChartRun[] {
  const runs: ChartRun[] = [];
  for (const point of points.filter((candidate) => candidate.gender === gender)) {
    const run = runs.at(-1);
    const last = run?.points.at(-1);
    if (run && last?.age === point.age - 1 && sameTerms(last, point)) run.points.push(point);
    else runs.push({ gender, points: [point] });
  }
  return runs;
}

/** Round amounts from zero to the first that is no less than every premium. */
export function amountTicks(points: readonly PremiumPoint[]): number[] {
  const highest = Math.max(...points.map((point) => point.amountKrw));
  const step = roundStep(highest, AMOUNT_INTERVALS);
  return multiplesBetween(step, 0, Math.ceil(highest / step) * step);
}

/** Lays out premiums of at least two ages, given youngest first. */
export function layOutChart(points: readonly PremiumPoint[], area: PlotArea): PremiumChart {
  const ages = points.map((point) => point.age);
  const [youngest, oldest] = [Math.min(...ages), Math.max(...ages)];
  const amounts = amountTicks(points);
  const ceiling = Math.max(...amounts);

  const x = (age: number): number =>
    area.left + ((age - youngest) / (oldest - youngest)) * (area.right - area.left);
  const y = (amountKrw: number): number =>
    area.bottom - (amountKrw / ceiling) * (area.bottom - area.top);

  const plotted = points.map((point) => ({ ...point, x: x(point.age), y: y(point.amountKrw) }));
  const ageStep = roundStep(oldest - youngest, AGE_INTERVALS);
  return {
    runs: GENDERS.flatMap((gender) => runsOf(gender, plotted)),
    ageTicks: multiplesBetween(ageStep, youngest, oldest).map((age) => ({ age, x: x(age) })),
    amountTicks: amounts.map((amountKrw) => ({ amountKrw, y: y(amountKrw) })),
  };
}
