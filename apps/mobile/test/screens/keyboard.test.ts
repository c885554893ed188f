import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { anAlarm, fakeServer, openApp, tap } from './support';

const emit = (element, name, nativeEvent = {}) =>
  act(async () => fireEvent(element, name, { nativeEvent }));

test('the close note is scrolled to when the keyboard shortens its sheet', async () => {
  const alarm = anAlarm({ state: 'cleared' });
  await openApp(`/alarm/${alarm.id}`, {
    server: fakeServer({ alarms: [alarm] }),
  });
  await tap(/^Close/);
  const note = await screen.findByLabelText(/^Note/);
  const sheet = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  const scrollTo = sheet.instance.scrollTo.mockClear();
  // The note lies from 400 to 540 points down the sheet's content.
  View.prototype.measureLayout.mockImplementation((_, done) =>
    done(0, 400, 360, 140),
  );

  await emit(sheet, 'layout', { layout: { height: 600 } });
  await emit(note, 'focus');
  expect(scrollTo).not.toHaveBeenCalled();

  await emit(sheet, 'layout', { layout: { height: 250 } });
  expect(scrollTo.mock.calls).toEqual([[{ y: 298 }]]);

  await emit(note, 'blur');
  await emit(sheet, 'layout', { layout: { height: 200 } });
  expect(scrollTo).toHaveBeenCalledTimes(1);
});
