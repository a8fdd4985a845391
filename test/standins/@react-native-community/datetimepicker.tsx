// The system's date picker: iOS's control as a view to fire `valueChange` on, Android's as a call.
import { View } from "react-native";

export default function DateTimePicker(props: object) {
  return <View accessible {...props} />;
}

export const DateTimePickerAndroid = { open: jest.fn() };
