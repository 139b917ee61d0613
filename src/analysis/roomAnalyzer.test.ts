import { createMotorBuzz } from '../../dev/voice/disturbances';
import { convertSignalToPcm, createNoise, mixSignals, type Signal } from '../../dev/voice/signal';
import { createRoomAnalyzer } from './roomAnalyzer';

const ROOM = createNoise(4, -55, 1);

function measureRoom(signal: Signal) {
  const analyzer = createRoomAnalyzer();
  analyzer.push(convertSignalToPcm(signal));
  return analyzer.finish();
}

test('the noise floor is the RMS level of the room', () => {
  expect(measureRoom(ROOM).noiseFloorDb).toBeCloseTo(-55, 1);
});

test('a DC offset is not noise', () => {
  expect(measureRoom(ROOM.map(sample => sample + 0.1)).noiseFloorDb).toBeCloseTo(-55, 1);
});

test('the haptic motor at the start leaves no trace', () => {
  expect(measureRoom(mixSignals(ROOM, createMotorBuzz(-20)))).toEqual(measureRoom(ROOM));
});

test('readings carry the level and no pitch', () => {
  const onReading = jest.fn();

  createRoomAnalyzer(onReading).push(convertSignalToPcm(ROOM));

  expect(onReading).toHaveBeenLastCalledWith(expect.closeTo(-55, 0), 0);
});
