// The DOM's `FormData` type hides React Native's, which also takes a file by URI.
interface FormData {
  append(
    name: string,
    value: { uri: string; name: string; type: string },
  ): void;
}
