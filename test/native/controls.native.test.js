import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { flushUpdates, launchOnNewVessel, pressButton, typeText } from './appDriver.js';

const backListeners = new Set();

/** Calls the newest listener first, until one handles the press, as Android does. */
async function pressHardwareBack() {
  act(() => void [...backListeners].reverse().some((listener) => listener()));
  await flushUpdates();
}

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  await launchOnNewVessel();
  await typeText('LBP', 100);
});

test('the back button asks before leaving unsaved edits', async () => {
  await pressHardwareBack();
  expect(screen.getByText('These edits are not saved')).toBeOnTheScreen();
});

test('the back button closes a dialog and stays on the screen', async () => {
  await pressButton('Back');
  await pressHardwareBack();
  expect(screen.getByLabelText('LBP')).toHaveDisplayValue('100');
});

test('a pan gesture moves a mark', async () => {
  await pressButton(/Draft marks/);
  act(() => fireGestureHandler(getByGestureTestId('fwd-mark-pan'), [{ x: 100 }, { x: 0 }]));
  await flushUpdates();
  expect(screen.getByText('8.00 m aft of FP')).toBeOnTheScreen();
});

test('a screen reader adjusts a mark without dragging', async () => {
  await pressButton(/Draft marks/);
  fireEvent(screen.getByLabelText('Aft mark position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await flushUpdates();
  expect(screen.getByText('0.05 m forward of AP')).toBeOnTheScreen();
});

test('a minus set before the digits is kept', async () => {
  await pressButton(/Draft marks/);
  await typeText('Aft mark distance', '');
  await pressButton('Change sign of Aft mark distance');
  await typeText('Aft mark distance', '2');
  expect(screen.getByText('2.00 m aft of AP')).toBeOnTheScreen();
});

test('the title bar gives way to the keyboard in landscape', async () => {
  act(() => {
    Dimensions.set({ window: { ...Dimensions.get('window'), width: 740, height: 360 } });
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 160, height: 200 } });
  });
  await flushUpdates();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});
