import { findColumn, getBar, getColumnX, getPortraitColumnCount, layOutColumns } from '../barLayout';

test('eight columns in two beats fill the width exactly', () => {
  const columns = layOutColumns(358, 8, 4, 6);
  expect(getColumnX(columns, 7) + columns.cellWidth).toBe(358);
});

test('the middle of each column finds that column', () => {
  const columns = layOutColumns(300, 16, 4, 4);
  const indices = Array.from({ length: 16 }, (_, index) => index);
  expect(
    indices.map((index) => findColumn(columns, getColumnX(columns, index) + columns.cellWidth / 2)),
  ).toEqual(indices);
});

test('the last bar of a 20-step pattern has four steps', () => {
  expect(getBar([4, 4], 20, 1)).toMatchObject({ firstStep: 16, stepCount: 4 });
});

test('a bar past the end of a shortened pattern becomes its last bar', () => {
  expect(getBar([4, 4], 32, 3).index).toBe(1);
});

test('a 6/8 bar has one row for each dotted quarter', () => {
  expect(getPortraitColumnCount(getBar([6, 8], 24, 0))).toBe(6);
});
