import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { AccessibilityInfo, Modal } from 'react-native';
import { Button, DialogUnderlay, ErrorLine, OverlayHost, Sheet, Text } from '@/components/ui';
import { askToDiscard } from '@/hooks/useConfirmLeaving';
import { useOverlays } from '@/stores/overlays';

function Layout() {
  return (
    <>
      <DialogUnderlay>
        <Stack />
      </DialogUnderlay>
      <OverlayHost id="app" />
    </>
  );
}

function NestedSheets() {
  const [isOuterOpen, setIsOuterOpen] = useState(false);
  const [isInnerOpen, setIsInnerOpen] = useState(false);
  return (
    <>
      <Button label="Open outer" onPress={() => setIsOuterOpen(true)} />
      <Sheet title="Outer" isOpen={isOuterOpen} onClose={() => setIsOuterOpen(false)}>
        <Button label="Open inner" onPress={() => setIsInnerOpen(true)} />
        <Sheet title="Inner" isOpen={isInnerOpen} onClose={() => setIsInnerOpen(false)}>
          <Button label="Close outer" onPress={() => setIsOuterOpen(false)} />
        </Sheet>
      </Sheet>
    </>
  );
}

const renderScreens = (initialUrl = '/') =>
  renderRouter(
    {
      _layout: Layout,
      index: NestedSheets,
      other: () => <Text>Other screen</Text>,
      error: () => <ErrorLine>Enter a count</ErrorLine>,
    },
    { initialUrl },
  );

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const countModals = () => screen.UNSAFE_queryAllByType(Modal).length;
const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeEach(() => useOverlays.setState(useOverlays.getInitialState()));

it('unmounts a nested sheet before its parent', async () => {
  renderScreens();
  pressButton('Open outer');
  pressButton('Open inner');
  await finishAnimations();

  // Unlike the real Modal, Jest's mock passes the covered sheet's aria-hidden on to its subtree.
  fireEvent.press(screen.getByLabelText('Close outer', { includeHiddenElements: true }));
  expect(countModals()).toBe(1);
  await finishAnimations();
  expect(countModals()).toBe(0);
});

it('closes a sheet when another screen opens', async () => {
  renderScreens();
  pressButton('Open outer');
  act(() => router.push('/other'));
  await finishAnimations();
  expect(countModals()).toBe(0);
});

it('hides the screen from screen readers while a dialog is open', () => {
  renderScreens();
  act(() => void askToDiscard());
  expect(screen.queryByRole('button', { name: 'Open outer' })).toBeNull();
});

it('announces a field error to screen readers', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  renderScreens('/error');
  expect(announce).toHaveBeenCalledWith('Enter a count');
});
