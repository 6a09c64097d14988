import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { FormScrollView, RevealOnMount } from '@/presentation/components/form_scroll_view';
import { TextField } from '@/presentation/components/text_field';

const FIELD_TOP = 400;
const FIELD_HEIGHT = 70;
const MARGIN = 16;

function Form({ error = undefined, submitCount = 0, hasWarning = false }) {
  return (
    <FormScrollView contentStyle={null} submitCount={submitCount}>
      {hasWarning && (
        <RevealOnMount>
          <View />
        </RevealOnMount>
      )}
      <TextField label="Notes" error={error} />
    </FormScrollView>
  );
}

function setViewport({ top, height }) {
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height } } });
  fireEvent(scrollView, 'scroll', { nativeEvent: { contentOffset: { y: top } } });
}

function getScrollOffset() {
  jest.runOnlyPendingTimers();
  return jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall?.[0].y;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_content, onSuccess) => onSuccess(0, FIELD_TOP, 300, FIELD_HEIGHT));
});

afterEach(() => jest.useRealTimers());

it('scrolls up to an error that appears above the viewport', () => {
  render(<Form />);
  setViewport({ top: 900, height: 600 });

  screen.rerender(<Form error="Too long" />);

  expect(getScrollOffset()).toBe(FIELD_TOP - MARGIN);
});

it('scrolls up to a warning that is mounted above the viewport', () => {
  render(<Form />);
  setViewport({ top: 900, height: 600 });

  screen.rerender(<Form hasWarning />);

  expect(getScrollOffset()).toBe(FIELD_TOP - MARGIN);
});

it('returns to an unchanged error on the next submission', () => {
  render(<Form error="Too long" submitCount={1} />);
  jest.runOnlyPendingTimers();
  setViewport({ top: 900, height: 600 });

  screen.rerender(<Form error="Too long" submitCount={2} />);

  expect(getScrollOffset()).toBe(FIELD_TOP - MARGIN);
});

it('keeps its offset if the error is already in view', () => {
  render(<Form />);
  setViewport({ top: 100, height: 600 });

  screen.rerender(<Form error="Too long" />);

  expect(getScrollOffset()).toBe(100);
});

it('keeps the focused field above the keyboard', () => {
  render(<Form />);
  setViewport({ top: 0, height: 600 });
  fireEvent(screen.getByLabelText('Notes'), 'focus');
  jest.runOnlyPendingTimers();

  setViewport({ top: 0, height: 300 });

  expect(getScrollOffset()).toBe(FIELD_TOP + FIELD_HEIGHT + MARGIN - 300);
});
