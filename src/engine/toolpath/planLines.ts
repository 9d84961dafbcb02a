import type { LineLayer } from '../artwork/types';
import { reverseCoordinates } from '../geometry/polygon';
import type { Coordinates, Point, Polyline } from '../geometry/types';
import { forEachSliced, type TimeSlicer } from '../task';
import { toBurnSettings } from './burnSettings';
import { groupByNesting } from './groupByNesting';
import type { JobRequest, Machine } from './jobTypes';
import { getEndPoints, joinPolylines } from './joinPolylines';
import { orderByProximity, type Stop } from './orderByProximity';
import { createPathStrokes } from './pathStroke';
import { concatToolpaths, type BurnSettings, type Toolpath } from './strokes';

/** A closed path may start at this many of its vertices; more would save little travel. */
const MAX_ENTRY_COUNT = 4;

/** Returns the distance in `coordinates` between the entries of a closed path. */
function getEntryStride(coordinates: Coordinates): number {
  return 2 * Math.ceil(coordinates.length / 2 / MAX_ENTRY_COUNT);
}

function toStop({ coordinates, isClosed }: Polyline, passCount: number): Stop {
  if (!isClosed) {
    const isRoundTrip = passCount % 2 === 0;
    return { entries: getEndPoints(coordinates), isRoundTrip };
  }
  const entries: Coordinates = [];
  const stride = getEntryStride(coordinates);
  for (let index = 0; index < coordinates.length; index += stride) {
    entries.push(coordinates[index], coordinates[index + 1]);
  }
  return { entries, isRoundTrip: true };
}

/** A closed path repeats its loop; an open one goes back and forth. */
function getPassCoordinates(
  { coordinates, isClosed }: Polyline,
  entryIndex: number,
  passIndex: number,
): Coordinates {
  if (isClosed) {
    const start = entryIndex * getEntryStride(coordinates);
    return coordinates.slice(start).concat(coordinates.slice(0, start + 2));
  }
  const isForward = (entryIndex + passIndex) % 2 === 0;
  return isForward ? coordinates : reverseCoordinates(coordinates);
}

/** Returns a planner for successive groups of paths, each starting where the previous one ended. */
function createGroupPlanner(machine: Machine, slicer: TimeSlicer) {
  let head: Point = { x: 0, y: 0 };
  return async (
    polylines: Polyline[],
    settings: BurnSettings,
  ): Promise<Toolpath> => {
    const { passCount } = settings;
    const stops: Stop[] = [];
    await forEachSliced(polylines, slicer, polyline =>
      stops.push(toStop(polyline, passCount)),
    );
    const visits = await orderByProximity(stops, head, slicer);
    head = visits[visits.length - 1]?.exit ?? head;
    return {
      chunkCount: visits.length * passCount,
      *readChunks() {
        for (const { stopIndex, entryIndex } of visits) {
          const polyline = polylines[stopIndex];
          for (let passIndex = 0; passIndex < passCount; passIndex++) {
            const path = getPassCoordinates(polyline, entryIndex, passIndex);
            yield createPathStrokes(path, settings, machine);
          }
        }
      },
    };
  };
}

/** Plans the scores, then the cuts from the inside out, so that no part comes loose unfinished. */
export async function planLines(
  { artwork, settings, machine }: JobRequest,
  slicer: TimeSlicer,
): Promise<Toolpath> {
  const listPolylines = (operation: LineLayer['operation']) =>
    artwork.layers
      .filter(layer => layer.kind === 'line')
      .filter(layer => (settings.cut ? layer.operation : 'score') === operation)
      .flatMap(layer => layer.polylines)
      .filter(({ coordinates }) => coordinates.length >= 4);

  const planGroup = createGroupPlanner(machine, slicer);
  const scoreSettings = toBurnSettings(settings.score, machine);
  const toolpaths = [await planGroup(listPolylines('score'), scoreSettings)];
  if (settings.cut) {
    const cutSettings = toBurnSettings(settings.cut, machine);
    const cuts = await joinPolylines(listPolylines('cut'), slicer);
    for (const group of await groupByNesting(cuts, slicer)) {
      toolpaths.push(await planGroup(group, cutSettings));
    }
  }
  return concatToolpaths(toolpaths);
}
