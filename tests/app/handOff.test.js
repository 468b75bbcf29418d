// The rest of the hand-off is in tests/phone. No screen shares text that is not ASCII, so that is checked here.
import { shareCsv } from '../../src/services/report/handOff';

test('a CSV is shared as a UTF-8 file of its name', async () => {
  const text = 'Depth (m),Flow (m³/s),θ (°)\r\n0.1,0.025,90\r\n';
  await shareCsv(text, 'Outfall-rating', 'Outfall');
  expect(device.sharedFiles).toEqual([{ name: 'Outfall-rating.csv', text }]);
});
