import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';

import { buildProfile } from '@test/builders/record_builders';
import { openPage, renderSignedInApp } from '@test/support/render_app';
import { pressButton, pressChoice } from '@test/support/user_actions';

const SHEET_TITLE = { name: 'Language' };

async function openLanguageSheet() {
  const { user } = await renderSignedInApp();
  await pressChoice(user, 'tab', 'Settings');
  await pressButton(user, /^Language/);
  await screen.findByRole('heading', SHEET_TITLE);
  return user;
}

/** The flattened styles of the native views between the sheet and the overlay's root. */
function listSheetContainerStyles() {
  const styles = [];
  let element = screen.getByRole('heading', SHEET_TITLE);
  while (element.type !== 'View' || element.props.role !== 'dialog') element = element.parent;
  for (
    element = element.parent;
    !element.props.accessibilityViewIsModal;
    element = element.parent
  ) {
    if (element.type === 'View') styles.push(StyleSheet.flatten(element.props.style));
  }
  return styles;
}

afterEach(() => jest.restoreAllMocks());

describe('an overlay', () => {
  it('holds its content only in views that fill the screen and pass taps to the backdrop', async () => {
    await openLanguageSheet();

    expect(listSheetContainerStyles()).toMatchObject([{ flex: 1, pointerEvents: 'box-none' }]);
  });

  it('closes on a tap on the backdrop', async () => {
    const user = await openLanguageSheet();

    await user.press(screen.getByLabelText('Dismiss', { includeHiddenElements: true }));

    expect(screen.queryByRole('heading', SHEET_TITLE)).toBeNull();
  });

  it("closes on Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openLanguageSheet();
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.queryByRole('heading', SHEET_TITLE)).toBeNull();
  });

  it('closes when another page opens', async () => {
    await openLanguageSheet();

    await openPage('ProfileForm');

    expect(screen.queryByRole('heading', SHEET_TITLE)).toBeNull();
  });

  it('dismisses the keyboard, which would cover it', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await openLanguageSheet();

    expect(dismiss).toHaveBeenCalled();
  });
});

describe('a screen reader', () => {
  const PAGE_TITLE = { name: 'Settings' };

  it('cannot reach the page behind an overlay', async () => {
    await openLanguageSheet();

    expect(screen.queryByRole('heading', PAGE_TITLE)).toBeNull();
  });

  it('reaches the page again once the overlay has closed', async () => {
    const user = await openLanguageSheet();

    await pressButton(user, 'Close');

    expect(screen.getByRole('heading', PAGE_TITLE)).toBeOnTheScreen();
  });

  it('reaches only the topmost of two overlays', async () => {
    const profile = buildProfile();
    const { user } = await renderSignedInApp({ records: { profile: [profile] } });
    await openPage('LogDose', { profileId: profile.id });
    await pressButton(user, /Choose a vaccine/);
    await pressButton(user, 'Not listed? Enter it by name');
    await user.paste(screen.getByLabelText('Vaccine name'), 'Sovigripp');

    await pressButton(user, 'Close');

    expect(screen.getByRole('heading')).toHaveTextContent('Discard your changes?');
  });
});
