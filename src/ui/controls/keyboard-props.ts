/** Native controls handle a hardware keyboard by themselves. */
export function createKeyboardProps(_handlersByKey: Record<string, () => void>): object {
  return {};
}
