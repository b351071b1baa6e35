import { getDownscaledSize } from "../photo-size";

test.each([
  ["limits a portrait photo's long edge to 2560", [3024, 4032], [1920, 2560]],
  ["limits a landscape photo's long edge to 2560", [4032, 3024], [2560, 1920]],
  ["keeps a long receipt 1000 wide", [1500, 9000], [1000, 6000]],
  ["keeps a sideways long receipt 1000 high", [9000, 1500], [6000, 1000]],
  ["does not shrink a receipt narrower than 1000", [600, 5000], [600, 5000]],
  ["does not enlarge a small photo", [800, 600], [800, 600]],
])("%s", (_name, [width, height], [expectedWidth, expectedHeight]) => {
  expect(getDownscaledSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
