import fc from 'fast-check';
import { BOX_CORNERS, getBoxPoint } from '../../../src/engine/canvas/box';
import {
  MIN_OBJECT_SIZE_MM,
  startDrag,
  updateDrag,
} from '../../../src/engine/canvas/drag';
import {
  findObjectAt,
  getRotateHandlePoint,
} from '../../../src/engine/canvas/hitTest';

const SCALE = 4;

function createSceneObject(id, box = {}, fields = {}) {
  return {
    id,
    box: {
      centerX: 50,
      centerY: 50,
      width: 40,
      height: 20,
      rotationDeg: 0,
      ...box,
    },
    isRound: false,
    canStretch: false,
    isLocked: false,
    isSelected: false,
    ...fields,
  };
}

function createSelected(box = {}, fields = {}) {
  return createSceneObject('a', box, { isSelected: true, ...fields });
}

function dragBetween(objects, from, to) {
  const drag = startDrag({ objects, snapBounds: [] }, from, SCALE);
  return drag && updateDrag(drag, to, SCALE);
}

describe('findObjectAt', () => {
  const createRing = (id, size) =>
    createSceneObject(id, { width: size, height: size }, { isRound: true });
  const findId = (objects, x, y) => findObjectAt(objects, { x, y }, SCALE)?.id;

  it('finds text inside a ring that lies in front of it', () => {
    expect(
      findId([createSceneObject('text'), createRing('ring', 90)], 50, 50),
    ).toBe('text');
  });

  it('finds the outer of two concentric rings on its diagonal', () => {
    expect(
      findId([createRing('outer', 90), createRing('inner', 84)], 81, 81),
    ).toBe('outer');
  });

  it('finds the front one of two equal objects', () => {
    expect(
      findId([createSceneObject('back'), createSceneObject('front')], 50, 50),
    ).toBe('front');
  });

  it('finds a thin line from beside it', () => {
    expect(findId([createSceneObject('line', { height: 0.2 })], 50, 52)).toBe(
      'line',
    );
  });

  it('follows the rotation of a box', () => {
    const objects = [createSceneObject('a', { rotationDeg: 90 })];

    expect([findId(objects, 50, 68), findId(objects, 68, 50)]).toEqual([
      'a',
      undefined,
    ]);
  });

  it('skips a locked object', () => {
    expect(
      findId([createSceneObject('a', {}, { isLocked: true })], 50, 50),
    ).toBeUndefined();
  });
});

describe('move', () => {
  it('moves an unselected object under the finger', () => {
    const { boxesById } = dragBetween(
      [createSceneObject('a')],
      { x: 55, y: 50 },
      { x: 62, y: 47 },
    );

    expect(boxesById.a).toMatchObject({ centerX: 57, centerY: 47, width: 40 });
  });

  it('starts no drag on the bare bed', () => {
    expect(
      dragBetween([createSelected()], { x: 5, y: 5 }, { x: 9, y: 9 }),
    ).toBeNull();
  });

  it('starts no drag on a locked selection', () => {
    expect(
      dragBetween(
        [createSelected({}, { isLocked: true })],
        { x: 50, y: 50 },
        { x: 9, y: 9 },
      ),
    ).toBeNull();
  });

  it('moves an object that is smaller than its handles', () => {
    expect(
      dragBetween(
        [createSelected({ width: 3, height: 3 })],
        { x: 50, y: 50 },
        { x: 60, y: 50 },
      ).kind,
    ).toBe('move');
  });

  it('snaps to the centre of another object', () => {
    const objects = [
      createSelected(),
      createSceneObject('b', { centerX: 80, centerY: 5 }),
    ];

    expect(
      dragBetween(objects, { x: 50, y: 50 }, { x: 79, y: 50 }).frame.centerX,
    ).toBe(80);
  });
});

describe('resize', () => {
  it('keeps the opposite corner and the proportions at any rotation', () => {
    const coordinate = fc.integer({ min: -200, max: 300 });
    fc.assert(
      fc.property(
        fc.integer({ min: -179, max: 180 }),
        fc.constantFrom(...BOX_CORNERS),
        fc.record({ x: coordinate, y: coordinate }),
        (rotationDeg, corner, to) => {
          const object = createSelected({ rotationDeg });
          const opposite = { x: -corner.x, y: -corner.y };
          const box = dragBetween([object], getBoxPoint(object.box, corner), to)
            .boxesById.a;

          expect(getBoxPoint(box, opposite).x).toBeCloseTo(
            getBoxPoint(object.box, opposite).x,
          );
          expect(getBoxPoint(box, opposite).y).toBeCloseTo(
            getBoxPoint(object.box, opposite).y,
          );
          expect(box.width / box.height).toBeCloseTo(2);
        },
      ),
      { seed: 1 },
    );
  });

  it('stops at the minimum size past the opposite corner', () => {
    expect(
      dragBetween([createSelected()], { x: 70, y: 60 }, { x: 0, y: 0 }).frame
        .width,
    ).toBeCloseTo(MIN_OBJECT_SIZE_MM);
  });

  it('stretches a shape on one axis by an edge handle', () => {
    const { frame } = dragBetween(
      [createSelected({}, { canStretch: true })],
      { x: 70, y: 50 },
      { x: 80, y: 58 },
    );

    expect(frame).toMatchObject({
      centerX: 55,
      centerY: 50,
      width: 50,
      height: 20,
    });
  });

  it('scales the distances within a group', () => {
    const objects = [
      createSelected({ centerX: 10, centerY: 10, width: 20 }),
      createSceneObject(
        'b',
        { centerX: 50, centerY: 50, width: 20 },
        { isSelected: true },
      ),
    ];

    const { boxesById } = dragBetween(
      objects,
      { x: 60, y: 60 },
      { x: 120, y: 120 },
    );

    expect(boxesById.b).toMatchObject({
      centerX: 100,
      centerY: 100,
      width: 40,
      height: 40,
    });
  });
});

describe('rotate', () => {
  it('turns counter-clockwise when the handle moves to the left', () => {
    const object = createSelected();

    const { boxesById } = dragBetween(
      [object],
      getRotateHandlePoint(object.box, SCALE),
      { x: 20, y: 51 },
    );

    expect(boxesById.a.rotationDeg).toBe(90);
  });

  it('turns a group about its centre', () => {
    const objects = [
      createSelected({ centerX: 20 }),
      createSceneObject('b', { centerX: 80 }, { isSelected: true }),
    ];

    const { b: box } = dragBetween(
      objects,
      { x: 50, y: 67 },
      { x: 20, y: 50 },
    ).boxesById;

    expect(box.centerX).toBeCloseTo(50);
    expect(box.centerY).toBeCloseTo(80);
  });
});
