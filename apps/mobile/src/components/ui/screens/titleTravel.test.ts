import { titleTravel } from './titleTravel';

const phone = { barWidth: 360, hasBack: true, actionCount: 0 };

test('a short title shrinks to 18 and centres in the bar beside the back button', () => {
  const title = { top: 52, width: 120, height: 40, fontSize: 34 };
  expect(titleTravel({ ...phone, title })).toEqual({ x: 40, y: -44, scale: 18 / 34 });
});

test('a long title shrinks further, to stay clear of the actions', () => {
  const title = { top: 52, width: 320, height: 32, fontSize: 26 };
  const { scale } = titleTravel({ ...phone, title, actionCount: 2 });
  expect(title.width * scale).toBe(200);
});
