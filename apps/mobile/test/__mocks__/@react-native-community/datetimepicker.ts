import { View } from 'react-native';

export const DateTimePickerAndroid = { open: jest.fn() };

export default View;
