import { parseItemForm } from '../../../src/store/editor/itemForm';

const BED = { minX: 0, minY: 0, maxX: 400, maxY: 100 };

function parseFields(fields) {
  return parseItemForm(
    { shape: 'rectangle', width: '90', height: '50', margin: '2', ...fields },
    BED,
  );
}

it('accepts a decimal comma', () => {
  expect(parseFields({ width: '12,5' }).size.w_mm).toBe(12.5);
});

it('ignores the height of a circle', () => {
  expect(parseFields({ shape: 'circle', height: '' }).size).toMatchObject({
    w_mm: 90,
    h_mm: 90,
  });
});

it.each([
  [{ width: '' }, { width: 'Enter a number from 5 to 400' }],
  [{ height: '101' }, { height: 'Enter a number from 5 to 100' }],
  [
    { shape: 'circle', width: '150' },
    { width: 'Enter a number from 5 to 100' },
  ],
  [{ margin: '25' }, { margin: 'Enter a number from 0 to 24.5' }],
])('states the range for %j', (fields, errors) => {
  expect(parseFields(fields)).toEqual({ size: null, errors });
});
