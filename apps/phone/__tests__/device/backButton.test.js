import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { DeviceContext } from '../../src/context/DeviceContext';
import { ThemeProvider } from '../../src/context/ThemeContext';
import { Sheet, SheetProvider } from '../../src/design-system';
import createTestDevice from '../support/testDevice';

describe('the hardware Back button', () => {
  it('should close only the top sheet on Android, after the lower sheet re-renders', () => {
    const device = createTestDevice({});
    const closedSheets = [];
    const topSheet = <Sheet title="Top" onClose={() => closedSheets.push('top')} />;
    const renderSheets = () => (
      <DeviceContext value={device}>
        <ThemeProvider>
          <SheetProvider>
            <Sheet title="Lower" onClose={() => closedSheets.push('lower')} />
            {topSheet}
          </SheetProvider>
        </ThemeProvider>
      </DeviceContext>
    );
    render(renderSheets());
    screen.rerender(renderSheets());

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(closedSheets).toEqual(Platform.select({ android: ['top'], ios: [] }));
  });
});
