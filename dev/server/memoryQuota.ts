import { DAILY_QUESTIONS } from '@naranhi/core/lib/contract/qa';
import type { QuotaClaim, QuotaDay, QuotaStore } from '@naranhi/server/lib/ports/quotaStore';

interface Place extends QuotaClaim {
  /** Infinity once the question is answered. */
  lapsesAt: number;
}

export function createMemoryQuota(): QuotaStore {
  let places: Place[] = [];

  function placesOn({ installId, dateKst }: QuotaDay): Place[] {
    return places.filter(
      (place) =>
        place.installId === installId && place.dateKst === dateKst && place.lapsesAt > Date.now(),
    );
  }

  function placeOf(claim: QuotaClaim): Place | undefined {
    return placesOn(claim).find((place) => place.requestHash === claim.requestHash);
  }

  return {
    used: async (day) => placesOn(day).length,
    async claim(claim, holdMs) {
      const lapsesAt = Date.now() + (holdMs ?? Infinity);
      const held = placeOf(claim);
      if (held) held.lapsesAt = Math.max(held.lapsesAt, lapsesAt);
      else if (placesOn(claim).length < DAILY_QUESTIONS) places.push({ ...claim, lapsesAt });
      else return null;
      return placesOn(claim).length;
    },
    async release(claim) {
      const held = placeOf(claim);
      places = places.filter((place) => place !== held || place.lapsesAt === Infinity);
    },
    async deleteBefore(dateKst) {
      places = places.filter((place) => place.dateKst >= dateKst);
    },
  };
}
