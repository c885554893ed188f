import {
  type Position,
  type RoadRoute,
  toPosition,
} from '@fault-tracker/contract';
import { createStore } from 'zustand/vanilla';

import type { Failure, Outcome } from '@/core/failures';

import {
  type LocationFix,
  isCoarse,
} from '@/features/location/domain/location';
import { followRoute, type Progress } from './progress';
import { metresBetween } from '@/features/location/domain/bearing';

export type GuidanceState =
  | { status: 'routing' }
  | { status: 'driving' | 'rerouting'; route: RoadRoute; progress: Progress }
  /** The road goes no nearer; it is for the user to start the walk. */
  | { status: 'roadEnded'; route: RoadRoute }
  | { status: 'noRoute'; failure: Failure; isRetrying: boolean }
  | { status: 'arrived' };

interface Trip {
  destination: Position;
  /** Otherwise it is the asset itself, which nobody drives up to. */
  isAccessPoint: boolean;
  findRoute(from: Position): Outcome<RoadRoute>;
}

interface Course {
  route: RoadRoute;
  place: ReturnType<typeof followRoute>;
}

const OFF_COURSE_M = 40;
const ROAD_END_M = 40;
const ARRIVAL_M = 75;

/** Follows a drive from fix to fix, and asks for a route whenever it needs one. */
export function createGuidance(trip: Trip) {
  const store = createStore<GuidanceState>(() => ({ status: 'routing' }));
  let course: Course | undefined;
  let alongM = 0;
  let fix: LocationFix | undefined;
  let askedFrom: Position | undefined;
  let isAsking = false;
  let failure: Failure | undefined;

  const metresLeft = (from: Position) => metresBetween(from, trip.destination);

  const hasArrived = (at: LocationFix) =>
    trip.isAccessPoint && metresLeft(at) <= ARRIVAL_M && !isCoarse(at);

  const hasMovedSinceAsking = (at: LocationFix) =>
    !askedFrom || metresBetween(at, askedFrom) > OFF_COURSE_M;

  function stateAt(at: LocationFix): GuidanceState {
    if (course) {
      const { route, place } = course;
      const progress = place(at, alongM);
      const end = route.geometry.coordinates.at(-1);
      // Being close is not enough: the road may first have to cross the line.
      if (
        progress.remainingM <= ROAD_END_M &&
        end &&
        metresLeft(at) <= metresLeft(toPosition(end)) + ROAD_END_M
      ) {
        return { status: hasArrived(at) ? 'arrived' : 'roadEnded', route };
      }
      const isOnRoute = progress.offsetM <= OFF_COURSE_M + (at.accuracyM ?? 0);
      // A route that was just found counts, even if it begins a little way off.
      const isFresh = !isAsking && !failure && !hasMovedSinceAsking(at);
      if (isOnRoute || isFresh) return { status: 'driving', route, progress };
      if (!failure) return { status: 'rerouting', route, progress };
    }
    if (!failure) return { status: 'routing' };
    return hasArrived(at)
      ? { status: 'arrived' }
      : { status: 'noRoute', failure, isRetrying: isAsking };
  }

  async function ask(from: LocationFix) {
    isAsking = true;
    askedFrom = from;
    update();
    const result = await trip.findRoute(from);
    isAsking = false;
    // The old route outlives a failure: with no signal one can still rejoin it.
    failure = result.isErr() ? result.error : undefined;
    if (result.isOk()) {
      course = { route: result.value, place: followRoute(result.value) };
      alongM = 0;
    }
    update();
  }

  function update() {
    if (!fix || store.getState().status === 'arrived') return;
    const state = stateAt(fix);
    store.setState(state, true);
    if (state.status === 'driving') alongM = state.progress.alongM;

    const isLost = ['routing', 'rerouting', 'noRoute'].includes(state.status);
    if (isLost && !isAsking && hasMovedSinceAsking(fix)) void ask(fix);
  }

  return {
    store,
    moveTo(next: LocationFix) {
      fix = next;
      update();
    },
    /** Asks again from the same place. The failure stands until the answer. */
    retry() {
      if (!failure || isAsking) return;
      askedFrom = undefined;
      update();
    },
  };
}
