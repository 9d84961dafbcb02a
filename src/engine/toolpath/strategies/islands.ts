import { forEachSliced, type TimeSlicer } from '../../task';
import { orderByProximity } from '../orderByProximity';
import { getRowYUm, type SpanRows } from '../spans';
import type { Toolpath } from '../strokes';
import {
  listRowSegments,
  scanSegments,
  type FillContext,
  type RowSegment,
} from './rows';

/** Segments of consecutive rows, from front to back. */
type Island = RowSegment[];

function getLeftUm({ spans }: RowSegment): number {
  return spans[0];
}

function getRightUm({ spans }: RowSegment): number {
  return spans[spans.length - 1];
}

function splitAtGaps({ row, spans }: RowSegment, minGapUm: number) {
  const segments: RowSegment[] = [];
  let startIndex = 0;
  for (let index = 2; index <= spans.length; index += 2) {
    if (index === spans.length || spans[index] - spans[index - 1] > minGapUm) {
      segments.push({ row, spans: spans.slice(startIndex, index) });
      startIndex = index;
    }
  }
  return segments;
}

/** Appends each segment to an island of the previous row that it is near, or starts a new island. */
function createIslandCollector(minGapUm: number) {
  const islands: Island[] = [];
  const reachUm = minGapUm / 2;
  let openIslands: Island[] = [];

  function addRow(fullRow: RowSegment): void {
    let openIndex = 0;
    const getOpenSegment = () => openIslands[openIndex]?.slice(-1)[0];
    openIslands = splitAtGaps(fullRow, minGapUm).map(segment => {
      let open = getOpenSegment();
      while (open && getRightUm(open) + reachUm < getLeftUm(segment)) {
        openIndex++;
        open = getOpenSegment();
      }
      const isContinued =
        open?.row === segment.row - 1 &&
        getLeftUm(open) - reachUm <= getRightUm(segment);
      const island = isContinued ? openIslands[openIndex++] : [];
      if (!isContinued) {
        islands.push(island);
      }
      island.push(segment);
      return island;
    });
  }

  return { islands, addRow };
}

/** Splits the rows at gaps wider than `minGapUm`, and finishes each island before the nearest next. */
export async function planIslands(
  rows: SpanRows,
  minGapUm: number,
  context: FillContext,
  slicer: TimeSlicer,
): Promise<Toolpath> {
  const { islands, addRow } = createIslandCollector(minGapUm);
  await forEachSliced(listRowSegments(rows), slicer, addRow);

  const getCenter = (segment: RowSegment) => [
    (getLeftUm(segment) + getRightUm(segment)) / 2,
    getRowYUm(segment.row, context.pitchUm),
  ];
  const visits = await orderByProximity(
    islands.map(island => ({
      entries: [
        ...getCenter(island[0]),
        ...getCenter(island[island.length - 1]),
      ],
      isRoundTrip: false,
    })),
    { x: 0, y: 0 },
    slicer,
  );
  const segments = visits.flatMap(({ stopIndex, entryIndex }) =>
    entryIndex === 0 ? islands[stopIndex] : islands[stopIndex].reverse(),
  );
  return scanSegments(segments, context);
}
