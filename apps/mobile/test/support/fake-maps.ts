/** A fake of the react-native-maps module. It renders children and records the native commands. */
import { Component, type PropsWithChildren } from 'react';

export const mockAnimateToRegion = jest.fn();
export const mockRedraw = jest.fn();

class FakeNativeView extends Component<PropsWithChildren> {
  override render() {
    return this.props.children;
  }
}

export default class MapView extends FakeNativeView {
  animateToRegion = mockAnimateToRegion;
}

export class Marker extends FakeNativeView {
  redraw = mockRedraw;
}

export class Circle extends FakeNativeView {}
