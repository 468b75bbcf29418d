import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { RevealingScroll, useReveal } from '../../src/components/device/RevealingScroll';
import { THEMES } from '../../src/styles/themes';

const VIEW_HEIGHT = 300;
const Content = ({ targetRef }) => useReveal(targetRef, 'a key');

test.each([
  ['below the view rises to its foot', { top: 500, height: 50 }, 250],
  ['above the view drops to its head', { top: 20, height: 50 }, 20],
  ['already in view stays put', { top: 150, height: 50 }, 100],
  ['taller than the view shows its top', { top: 400, height: 900 }, 400],
])('a target %s', (name, { top, height }, y) => {
  jest.useFakeTimers();
  const targetRef = { current: { measureLayout: (content, report) => report(0, top, 360, height) } };
  render(
    <ThemeProvider theme={THEMES.light.regular}>
      <RevealingScroll>
        <Content targetRef={targetRef} />
      </RevealingScroll>
    </ThemeProvider>,
  );
  const view = screen.UNSAFE_getByType(ScrollView);
  fireEvent.scroll(view, { nativeEvent: { contentOffset: { y: 100 } } });
  fireEvent(view, 'layout', { nativeEvent: { layout: { height: VIEW_HEIGHT } } });
  fireEvent(view, 'contentSizeChange', 360, 2000);
  act(() => jest.advanceTimersByTime(20));
  expect(view.instance.scrollTo).toHaveBeenLastCalledWith({ y, animated: false });
});
